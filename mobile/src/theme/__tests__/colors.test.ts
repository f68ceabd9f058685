import { darkColors, getTintColors, lightColors, parseHexColor, TINTS } from '../colors';

const SURFACES = ['page', 'surface', 'fill'];
const tintColors = TINTS.map(getTintColors);

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    ['primary', 'secondary', 'danger', ...tintColors.map(({ foreground }) => foreground)],
    SURFACES,
  ),
  ...tintColors.flatMap(({ foreground, background }) =>
    createPairs(['primary', 'secondary', foreground], [background]),
  ),
  ...createPairs(['page'], ['primary', 'danger', 'tealText']),
  ...createPairs(['onToast', 'accent'], ['toast']),
  ['onAccent', 'accent'],
];
const GRAPHIC_PAIRS = createPairs(['outline', 'strongFit', 'moderateFit'], SURFACES);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = parseHexColor(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findPairsBelow(minContrast, pairs, colors) {
  return pairs.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minContrast;
  });
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test('gives every text and background pair a contrast of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('gives rings and selection marks a contrast of at least 3', () => {
    expect(findPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
