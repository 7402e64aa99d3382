import { processColor } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/theme/palette';

/** Composites `colors` from bottom to top and returns the red, green and blue values from 0 to 1. */
function compositeColors(colors) {
  return colors.reduce(
    (base, color) => {
      const [alpha, ...channels] = [24, 16, 8, 0].map(
        (shift) => ((processColor(color) >>> shift) & 255) / 255,
      );
      return channels.map((channel, index) => channel * alpha + base[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function getLuminance(colors) {
  const [red, green, blue] = compositeColors(colors).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundColors) {
  const luminances = [
    getLuminance(backgroundColors),
    getLuminance([...backgroundColors, textColor]),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes 21:1 for black on white', () => {
  expect(getContrastRatio('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_themeName, palette) => {
  const surfaces = [palette.background, palette.surface, palette.inputSurface];

  function getMinimumRatio(textColor, tints) {
    const backgrounds = surfaces.flatMap((surface) =>
      ['transparent', ...tints].map((tint) => [surface, tint]),
    );
    return Math.min(...backgrounds.map((background) => getContrastRatio(textColor, background)));
  }

  it.each(['textPrimary', 'textSecondary', 'textTertiary'])(
    'gives %s 4.5:1 on every surface and tint',
    (token) => {
      const tints = Object.values(palette.tones).map((tone) => tone.surface);

      expect(getMinimumRatio(palette[token], tints)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(palette.tones))(
    'gives %s text 4.5:1 on every surface and its own tint',
    (_toneName, tone) => {
      expect(getMinimumRatio(tone.text, [tone.surface])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each([
    ['textOnAccent', 'accent'],
    ['textPrimary', 'buttonSurface'],
  ])('gives %s 4.5:1 on %s', (textToken, fillToken) => {
    expect(getContrastRatio(palette[textToken], [palette[fillToken]])).toBeGreaterThanOrEqual(4.5);
  });
});
