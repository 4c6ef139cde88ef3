export const SPACING = { screen: 20, section: 16, list: 10, card: 14, inline: 8 };
export const RADII = { button: 8, card: 10, hero: 12, bubble: 16, sheet: 22, pill: 999 };
/** Below this window width, layouts use their compact form. */
export const NARROW_WIDTH = 360;
export const TOUCH_TARGET = 48;
export const PRIMARY_ACTION_HEIGHT = 56;
/** For what floats above a list or a map. */
export const FLOATING_SHADOW = "0 4px 12px rgba(15, 23, 42, 0.22)";
