/** A text colour and the tint behind it; every pair has AA contrast. */
export type Tint = { text: string; background: string };

const LIGHT_TINTS = {
  blue: { text: "#1E40AF", background: "#DBEAFE" },
  cyan: { text: "#155E75", background: "#CFFAFE" },
  violet: { text: "#5B21B6", background: "#EDE9FE" },
  amber: { text: "#92400E", background: "#FEF3C7" },
  emerald: { text: "#065F46", background: "#D1FAE5" },
  slate: { text: "#334155", background: "#E2E8F0" },
  red: { text: "#991B1B", background: "#FEE2E2" },
};

export type TintName = keyof typeof LIGHT_TINTS;

function swapTint({ text, background }: Tint): Tint {
  return { text: background, background: text };
}

/** Fills behind white glyphs, the same in both schemes. */
export const PRIORITY_FILLS = {
  low: "#475569",
  normal: "#1D4ED8",
  high: "#B45309",
  urgent: "#B91C1C",
};

/** The dark surfaces (hero card, sign-in header, gallery), the same in both schemes. */
export const INK = {
  background: "#0F172A",
  band: "#0C3B3A",
  accent: "#6EE7B7",
  roadMarking: "#F59E0B",
  text: "#FFFFFF",
  textSecondary: "#CBD5E1",
};

export const LIGHT_COLORS = {
  primary: "#047857",
  onPrimary: "#FFFFFF",
  primaryTint: "#D1FAE5",
  onPrimaryTint: "#065F46",
  text: "#0F172A",
  textSecondary: "#475569",
  page: "#F8FAFC",
  card: "#FFFFFF",
  inset: "#F1F5F9",
  border: "#E2E8F0",
  inputBorder: "#64748B",
  error: "#B91C1C",
  onError: "#FFFFFF",
  warning: "#B45309",
  backdrop: "rgba(15, 23, 42, 0.5)",
  priorityText: PRIORITY_FILLS,
  tints: LIGHT_TINTS,
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  primary: "#10B981",
  onPrimary: "#020617",
  primaryTint: "#064E3B",
  onPrimaryTint: "#D1FAE5",
  text: "#F8FAFC",
  textSecondary: "#CBD5E1",
  page: "#020617",
  card: "#0F172A",
  inset: "#1E293B",
  border: "#26334A",
  inputBorder: "#64748B",
  error: "#FCA5A5",
  onError: "#020617",
  warning: "#FBBF24",
  backdrop: "rgba(0, 0, 0, 0.7)",
  priorityText: { low: "#CBD5E1", normal: "#93C5FD", high: "#FBBF24", urgent: "#FCA5A5" },
  tints: {
    blue: swapTint(LIGHT_TINTS.blue),
    cyan: swapTint(LIGHT_TINTS.cyan),
    violet: swapTint(LIGHT_TINTS.violet),
    amber: swapTint(LIGHT_TINTS.amber),
    emerald: swapTint(LIGHT_TINTS.emerald),
    slate: swapTint(LIGHT_TINTS.slate),
    red: swapTint(LIGHT_TINTS.red),
  },
};
