import { applyOpacity, lightColors } from './colors';

/** Each key is also a Tailwind radius: `rounded-card`. Controls use `rounded-full`. */
export const radii = { tile: 14, group: 20, card: 24, field: 26, sheet: 28 };

/** Each key is also a Tailwind spacing step: `px-gutter`, `min-h-touch`. */
export const sizes = {
  gutter: 20,
  fade: 24,
  mark: 26,
  touch: 44,
  control: 52,
  header: 56,
  tabBar: 60,
};

/** Values for the `style` prop. NativeWind's shadow classes render differently on each platform. */
export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
  control: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.1)' },
  accent: { boxShadow: `0 4px 20px ${applyOpacity(lightColors.accent, 0.45)}` },
};

export const durationsMs = { tabSlide: 260, progress: 260, ringFill: 700, skeletonPulse: 900 };
