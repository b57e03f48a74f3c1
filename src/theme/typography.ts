import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface TypeStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
  /** Upper bound of the text scale. Large styles grow less, so that words still fit a line. */
  maxScale: number;
}

const typeScale = {
  display: {
    weight: 'bold',
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
    maxScale: 1.4,
  },
  title: {
    weight: 'bold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
    maxScale: 1.4,
  },
  headline: {
    weight: 'bold',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
    maxScale: 1.6,
  },
  value: {
    weight: 'bold',
    fontSize: 19,
    lineHeight: 23,
    letterSpacing: -0.3,
    maxScale: 1.8,
  },
  header: {
    weight: 'semibold',
    fontSize: 18,
    lineHeight: 23,
    letterSpacing: -0.1,
    maxScale: 1.7,
  },
  button: { weight: 'semibold', fontSize: 17, lineHeight: 22, maxScale: 1.7 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { weight: 'semibold', fontSize: 16, lineHeight: 21, maxScale: 2 },
  secondary: { weight: 'regular', fontSize: 14, lineHeight: 19, maxScale: 2 },
  label: { weight: 'semibold', fontSize: 14, lineHeight: 18, maxScale: 2 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 17, maxScale: 2 },
  captionStrong: {
    weight: 'semibold',
    fontSize: 13,
    lineHeight: 17,
    maxScale: 2,
  },
  section: {
    weight: 'bold',
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  tab: {
    weight: 'semibold',
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: -0.1,
    maxScale: 1,
  },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeScale;

export function getMaxScale(variant: TextVariant): number {
  return typeScale[variant].maxScale;
}

/** Returns the font style of `variant`, with its size multiplied by `fontScale`. */
export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): TextStyle {
  const { weight, fontSize, lineHeight, maxScale, ...rest }: TypeStyle =
    typeScale[variant];
  const scale = Math.min(fontScale, maxScale);
  return {
    ...rest,
    fontFamily: fontFamilies[weight],
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
  };
}
