import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { StateIllustration, type IllustrationTone } from './StateIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: IllustrationTone;
  /** Replaces the illustration that `icon` and `tone` produce. */
  illustration?: ReactNode;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    isBusy?: boolean;
    isDisabled?: boolean;
  };
}

export function EmptyState({
  title,
  message,
  icon = 'inbox',
  tone = 'primary',
  illustration,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {illustration ?? <StateIllustration icon={icon} tone={tone} />}
      <Text
        role="heading"
        variant="headline"
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  icon = 'cloud-alert',
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title}
      message={message}
      action={{
        label: 'Retry',
        icon: 'refresh',
        onPress: onRetry,
        isBusy: isRetrying,
      }}
    />
  );
}

export function NotPermittedState({
  message = 'Ask an admin of this circle to give you access.',
}: {
  message?: string;
}) {
  return (
    <EmptyState
      icon="lock"
      tone="neutral"
      title="Not permitted"
      message={message}
    />
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: isCompact ? 0 : spacing.md,
    paddingVertical: isCompact ? spacing.sm : spacing.xl,
  },
  text: { maxWidth: '100%' },
  action: {
    minWidth: 180,
    maxWidth: '100%',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
}));
