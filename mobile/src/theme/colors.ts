/** Each key is also a Tailwind color: `bg-fill`, `border-border`, `bg-tealTint`. */
export const lightColors = {
  page: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F5F5F5',
  border: '#E6E6E6',
  /** Outline of an unchecked checkbox or radio button. */
  outline: '#85898E',
  primary: '#060707',
  secondary: '#5F646A',
  accent: '#D3F04E',
  onAccent: '#060707',
  strongFit: '#04851A',
  moderateFit: '#C76D04',
  danger: '#C60000',
  toast: '#060707',
  onToast: '#F5F5F5',
  backdrop: '#060707',
  limeTint: '#F1FBD2',
  limeText: '#4E5A00',
  greenTint: '#E7F9E9',
  greenText: '#006417',
  orangeTint: '#FCF2E8',
  orangeText: '#933F00',
  tealTint: '#E0F6F8',
  tealText: '#00565D',
  pinkTint: '#FAEBF3',
  pinkText: '#8A386C',
  blueTint: '#E6F2FF',
  blueText: '#04539E',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  page: '#0C0D0E',
  surface: '#17181B',
  fill: '#1A1C1F',
  border: '#2B2E32',
  outline: '#7C8187',
  primary: '#F5F5F5',
  secondary: '#A3A8AE',
  accent: '#D3F04E',
  onAccent: '#060707',
  strongFit: '#4FD062',
  moderateFit: '#F4A759',
  danger: '#FF9480',
  toast: '#2B2E32',
  onToast: '#F5F5F5',
  backdrop: '#000000',
  limeTint: '#252C0C',
  limeText: '#D3F04E',
  greenTint: '#16281A',
  greenText: '#86E091',
  orangeTint: '#33200E',
  orangeText: '#F6C89A',
  tealTint: '#0B2A2E',
  tealText: '#6CD0D9',
  pinkTint: '#331A29',
  pinkText: '#E7ACCD',
  blueTint: '#0E2238',
  blueText: '#91C9FD',
};

export const TINTS = ['neutral', 'lime', 'green', 'orange', 'teal', 'pink', 'blue'] as const;
export type Tint = (typeof TINTS)[number];

export function getTintColors(tint: Tint): { background: ColorName; foreground: ColorName } {
  return tint === 'neutral'
    ? { background: 'fill', foreground: 'secondary' }
    : { background: `${tint}Tint`, foreground: `${tint}Text` };
}

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` color. */
export function parseHexColor(hex: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
}

export function applyOpacity(hex: string, opacity: number): string {
  return `rgba(${parseHexColor(hex).join(', ')}, ${opacity})`;
}
