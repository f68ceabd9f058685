export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};
export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  title: { fontSize: 24, lineHeight: 32, letterSpacing: -0.48 },
  heading: { fontSize: 18, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};
export type TextVariant = keyof typeof typeScale;

/** Longer text takes the `title` variant instead of `display`. */
export const MAX_DISPLAY_TEXT_LENGTH = 40;

/** Upper bounds on the system text size, as `maxFontSizeMultiplier` values. */
export const maxFontScale = {
  body: 2,
  /** Display and title text, whose long words would otherwise be wider than the screen. */
  headline: 1.5,
  /** Text inside a shape that cannot grow: the tab bar, a header, a fit ring. */
  fixedLayout: 1.2,
};
