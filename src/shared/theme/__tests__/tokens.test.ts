import { palettes, tones } from '../tokens';

const TEXT_PAIRS = [
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['textSecondary', 'background'],
  ['textSecondary', 'track'],
  ['placeholder', 'field'],
  ['primary', 'field'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onHeroSecondary', 'hero'],
  ['heroAccent', 'hero'],
  ['toastAction', 'toast'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const luminances = [foreground, background].map(
      (name) => getLuminance(palettes[scheme][name]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
