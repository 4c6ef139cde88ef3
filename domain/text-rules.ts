// With the u flag, a surrogate matches only when it is not part of a pair.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Counts as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** The server refuses NUL and lone surrogates. */
export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}
