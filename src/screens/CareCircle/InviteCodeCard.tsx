import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Text } from '../../components/Text';
import { useShareText } from '../../components/useShareText';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import {
  buildInviteMessage,
  buildSmsUrl,
  formatInviteCode,
  formatTimeLeft,
} from './inviteText';

type Invite = Schemas['Invite'];

export function useInviteSharing(wearerName: string) {
  const shareText = useShareText();
  const shareInvite = (invite: Invite) =>
    shareText(buildInviteMessage(invite, wearerName));
  /** Falls back on the share sheet where no app sends text messages. */
  const textInvite = (invite: Invite) =>
    Linking.openURL(
      buildSmsUrl(invite.target, buildInviteMessage(invite, wearerName)),
    ).catch(() => shareInvite(invite));
  return { shareInvite, textInvite };
}

/** The code of a pending invite, and the ways to pass it on. */
export function InviteCodeCard({
  invite,
  wearerName,
}: {
  invite: Invite;
  wearerName: string;
}) {
  const styles = useStyles();
  const now = useNow();
  const { shareInvite } = useInviteSharing(wearerName);
  const [copiedCode, setCopiedCode] = useState<string>();
  const isCopied = copiedCode === invite.code;

  const copyCode = async () => {
    if (await setStringAsync(invite.code)) {
      setCopiedCode(invite.code);
    }
  };

  return (
    <>
      <View style={styles.code}>
        <Text
          testID="invite-code"
          variant="display"
          color="primary"
          align="center"
          maxScale={1.2}
          selectable
        >
          {formatInviteCode(invite.code)}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {joinDetails('Works once', formatTimeLeft(invite, now))}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'check' : 'content-copy'}
          variant="secondary"
          size="compact"
          onPress={() => void copyCode()}
        />
        <Button
          label="Share"
          icon="share-variant"
          variant="secondary"
          size="compact"
          onPress={() => shareInvite(invite)}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  code: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
