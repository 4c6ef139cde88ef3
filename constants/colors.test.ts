import { DARK_COLORS, LIGHT_COLORS } from "@/constants/colors";

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("every %s text colour has AA contrast on its surfaces", (_scheme, colors) => {
  const { text, textSecondary, primary, error, warning, page, card, inset } = colors;
  const textColors = [
    text,
    textSecondary,
    primary,
    error,
    warning,
    ...Object.values(colors.priorityText),
  ];
  const pairs = [
    ...textColors.flatMap((color) => [page, card, inset].map((surface) => [color, surface])),
    ...Object.values(colors.tints).map((tint) => [tint.text, tint.background]),
    [colors.onPrimary, primary],
    [colors.onPrimaryTint, colors.primaryTint],
    [colors.onError, error],
  ];

  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
