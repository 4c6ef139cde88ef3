export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  subtitle: { fontFamily: FONTS.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.extrabold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  /** Tab labels and chart axes only. */
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
