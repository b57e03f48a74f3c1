import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { IconSquare } from '../../components/IconSquare';
import { QueryView } from '../../components/QueryView';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useTerms } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser, useSession } from '../../hooks/useSession';
import { getErrorCode } from '../../services/api/ApiError';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import {
  formatTermsVersion,
  TermsSkeleton,
  TermsText,
} from '../Account/TermsText';
import { WaitingAlertNotice } from '../Account/WaitingAlertNotice';
import { DeleteAccountLink } from './DeleteAccountLink';

const DECLINE_CONFIRMATION = {
  title: 'Decline and sign out?',
  message: 'This phone will stop getting alerts.',
  confirmLabel: 'Sign out',
  isDestructive: true,
};

export function TermsScreen() {
  const styles = useStyles();
  const { colors, isNarrow } = useTheme();
  const insets = useSafeAreaInsets();
  const runAction = useAction();
  const { acceptTerms, signOut } = useSession();
  const hasAcceptedBefore = useCurrentUser().termsVersion !== null;
  const termsQuery = useTerms();
  const terms = termsQuery.data;
  const acceptMutation = useMutation({
    mutationFn: acceptTerms,
    onError: error =>
      getErrorCode(error) === 'terms_outdated' && termsQuery.refetch(),
  });

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <Backdrop />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <View role="dialog" aria-label="Terms of use" style={styles.dialog}>
        <View style={styles.scrollArea}>
          <ScrollView
            // A new version starts at its top.
            key={terms?.version}
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {!isNarrow && (
              <IconSquare icon="file-document-outline" tone="accent" />
            )}
            <View>
              <Text role="heading" variant="headline">
                {hasAcceptedBefore ? 'Our terms have changed' : 'Terms of use'}
              </Text>
              {terms && (
                <Text variant="secondary" color="textSecondary">
                  {formatTermsVersion(terms)}
                </Text>
              )}
            </View>
            <WaitingAlertNotice message="Accept the terms to open it." />
            <QueryView
              query={termsQuery}
              skeleton={<TermsSkeleton />}
              hasOfflineBar={false}
            >
              {({ body }) => (
                <>
                  <TermsText body={body} />
                  <DeleteAccountLink />
                </>
              )}
            </QueryView>
          </ScrollView>
          <LinearGradient
            colors={[`${colors.surface}00`, colors.surface]}
            style={styles.fade}
          />
        </View>
        <View style={styles.actions}>
          {terms && (
            <SubmitButton
              label="Accept"
              onPress={async () => acceptMutation.mutate(terms.version)}
              isBusy={acceptMutation.isPending}
              error={acceptMutation.error}
            />
          )}
          <Button
            label="Decline"
            variant="secondary"
            isDisabled={acceptMutation.isPending}
            onPress={() =>
              runAction(
                signOut,
                hasAcceptedBefore ? DECLINE_CONFIRMATION : undefined,
              )
            }
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact, isLargeText }) => {
  const padding = isCompact ? spacing.lg : spacing.xl;
  return {
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: padding - spacing.xs,
    },
    scrim: { backgroundColor: colors.scrim },
    dialog: {
      flex: 1,
      width: '100%',
      maxWidth: 480,
      maxHeight: isLargeText ? undefined : 640,
      overflow: 'hidden',
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
    },
    scrollArea: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.md, padding },
    fade: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      left: 0,
      height: padding,
      pointerEvents: 'none',
    },
    actions: { gap: spacing.sm + 2, padding, paddingTop: spacing.sm },
  };
});
