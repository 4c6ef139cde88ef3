import { getDistanceM } from "@/domain/geo";
import type { PinLocation } from "@/domain/report-form";
import { isValidLocation } from "@/domain/report-form-schema";

/** `timestamp` is in milliseconds on the device's clock. */
type Fix = PinLocation & { timestamp: number };
/** `isCached` is true for a fix that was measured before the editor opened. */
export type AdoptedFix = Fix & { isCached?: boolean };

export const MAX_FIX_AGE_MS = 60_000;
/** How long after the first accurate fix the pin still improves. The user may be walking away after that. */
export const SETTLING_TIME_MS = 30_000;
const MAX_GOOD_ACCURACY_M = 50;

export function isInaccurate({ accuracyM }: PinLocation): boolean {
  return accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M;
}

/** Whether `fix` should replace the automatic pin, which `adoptedFix` placed. */
export function shouldAdoptFix(fix: Fix, adoptedFix: AdoptedFix | null, now: number): boolean {
  if (now - fix.timestamp > MAX_FIX_AGE_MS || !isValidLocation(fix)) return false;
  if (!adoptedFix) return true;
  // The system first replays its last fix, which may be from the user's previous stop.
  const hasMoved = getDistanceM(fix, adoptedFix) > (fix.accuracyM ?? 0);
  if (adoptedFix.isCached && hasMoved) return true;
  return (fix.accuracyM ?? Infinity) < (adoptedFix.accuracyM ?? Infinity);
}
