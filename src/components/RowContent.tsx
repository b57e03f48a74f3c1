import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  sizes,
  spacing,
  useTheme,
  type ColorName,
  type Tone,
} from '../theme';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

/** The title beside an avatar is a name, which stops growing earlier so that it stays whole. */
const NAME_MAX_SCALE = 1.7;

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon square. Like the icon, it is left out when the text is large. */
  avatar?: ReactNode;
  /** A fixed-size control at the start of the row. */
  leading?: ReactNode;
  /** Status text or a Badge. It moves under the title when the text is large. */
  detail?: ReactNode;
  /** A fixed-size control at the end of the row. */
  trailing?: ReactNode;
}

/** The layout that Row, SwitchRow and ChoiceRow share. */
export function RowContent({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconTone,
  avatar,
  leading,
  detail,
  trailing,
}: RowContentProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      {!isLargeText && avatar}
      {icon && !isLargeText && <IconSquare icon={icon} tone={iconTone} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            maxScale={avatar ? NAME_MAX_SCALE : undefined}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
        {typeof detail === 'string' ? (
          <Text
            variant="secondary"
            color="textSecondary"
            style={styles.detailText}
          >
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isNarrow ? spacing.sm + 2 : spacing.md,
    paddingHorizontal: isNarrow ? spacing.md : spacing.lg,
    paddingVertical: spacing.sm + 1,
  },
  body: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: isLargeText ? spacing.xs : spacing.sm,
  },
  texts: isLargeText ? { alignSelf: 'stretch' } : { flex: 1, gap: 1 },
  detailText: isLargeText ? {} : { maxWidth: '55%', textAlign: 'right' },
}));
