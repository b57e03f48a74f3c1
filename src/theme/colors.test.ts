import {
  avatarColors,
  darkColors,
  gradients,
  lightColors,
  tones,
  type ColorName,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const textColors: ColorName[] = [
  'text',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'danger',
];
const textPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((color): [ColorName, ColorName][] => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(tones).map((tone): [ColorName, ColorName] => [
    tone.foreground,
    tone.background,
  ]),
  ['onPrimary', 'primary'],
  ['textSecondary', 'surfaceMuted'],
  ['onFill', 'toast'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_scheme, colors) => {
  test.each(textPairs)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        getContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

// activeTab and logo carry no text.
const { activeTab: _activeTab, logo: _logo, ...textGradients } = gradients;

test.each([...Object.values(textGradients).flat(), ...avatarColors])(
  'white on %s has a contrast of at least 4.5',
  fill => {
    expect(getContrast(lightColors.onFill, fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
