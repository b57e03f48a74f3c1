import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const HEADER_MAX_SCALE = 1.4;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An IconButton at the end of the header. */
  trailing?: ReactNode;
}

/** The large title of a tab or another root screen. */
export function TitleHeader({
  title,
  subtitle,
  leading,
  trailing,
}: HeaderProps & { leading?: ReactNode }) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="secondary"
            color="textSecondary"
            maxScale={HEADER_MAX_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface BackHeaderProps extends HeaderProps {
  /** `close` suits an editor. */
  backIcon?: 'arrow-left' | 'close';
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The centered title and back button of a pushed screen. */
export function BackHeader({
  title,
  subtitle,
  trailing,
  backIcon = 'arrow-left',
  onBack,
}: BackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        label={backIcon === 'close' ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="header"
          align="center"
          maxScale={HEADER_MAX_SCALE}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="secondary"
            color="textSecondary"
            align="center"
            maxScale={HEADER_MAX_SCALE}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
