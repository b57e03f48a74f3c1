import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  fontFamilies,
  getMaxScale,
  getTextStyle,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Lowers the variant's largest text scale, for text in a box that cannot grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxScale = getMaxScale(variant),
  style,
  ...props
}: TextProps) {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        getTextStyle(variant, Math.min(fontScale, maxScale)),
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
