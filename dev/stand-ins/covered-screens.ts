/**
 * On a phone, a screen under another keeps its layout. In a browser, react-native-screens gives it
 * `display: none`; a list then measures its rows as 0 px high and mounts all of them. The stack
 * navigator's own `visibility: hidden` still hides the screen.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement("style");
  style.textContent = `div:has(> [aria-hidden="true"][style*="visibility: hidden"]) {
    display: flex !important;
  }`;
  document.head.append(style);
}
