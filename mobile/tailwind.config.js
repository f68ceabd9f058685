const nativewindPreset = require('nativewind/preset');
const plugin = require('tailwindcss/plugin');
const { darkColors, lightColors, parseHexColor } = require('./src/theme/colors');
const { radii, sizes } = require('./src/theme/layout');
const { fontFamilies, typeScale } = require('./src/theme/typography');

function mapValues(record, transform) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [`--color-${name}`, parseHexColor(hex).join(' ')]),
  );
}

module.exports = {
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  // Colors follow the system through their variables, so no class needs a `dark:` variant.
  darkMode: 'class',
  // React Native has its own defaults, and Tailwind's reset would override the placeholder color.
  corePlugins: { preflight: false },
  theme: {
    colors: mapValues(lightColors, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    fontFamily: fontFamilies,
    // Each weight is a font family of its own, so `font-medium` must not also set font-weight.
    fontWeight: {},
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight, letterSpacing }) => [
      `${fontSize}px`,
      { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` },
    ]),
    extend: {
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      spacing: mapValues(sizes, (size) => `${size}px`),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(darkColors) },
      }),
    ),
  ],
};
