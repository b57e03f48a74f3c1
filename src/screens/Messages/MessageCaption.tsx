import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Schemas } from '../../services/api/types';
import { spacing, useTheme, type ColorName } from '../../theme';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatClockTime } from '../../utils/time';
import type { ThreadRow } from './buildThreadRows';

interface StatusMark {
  icon: IconName;
  label: string;
  color: ColorName;
}

const STATUS_MARKS: Record<Schemas['MessageStatus'], StatusMark> = {
  queued: {
    icon: 'clock-outline',
    label: 'Waiting to send',
    color: 'textSecondary',
  },
  sent: { icon: 'check', label: 'Sent', color: 'textSecondary' },
  delivered: { icon: 'check-all', label: 'Delivered', color: 'textSecondary' },
  acknowledged: { icon: 'check-all', label: 'Acknowledged', color: 'success' },
  failed: {
    icon: 'alert-circle-outline',
    label: 'Not delivered',
    color: 'danger',
  },
};

/** The sender of a deleted account is named "Former member", which is not shortened. */
function getSenderLabel({ message, sender }: ThreadRow): string | undefined {
  if (sender === 'viewer') return undefined;
  return sender === 'member' && message.senderUserId === null
    ? message.senderName
    : getFirstName(message.senderName);
}

/** The sender, time and status under a bubble. */
export function MessageCaption({ row }: { row: ThreadRow }) {
  const { isLargeText } = useTheme();
  const { message, sender, unsent } = row;
  const { icon, label, color } = STATUS_MARKS[message.status];

  return (
    <View
      accessible
      style={[styles.caption, sender !== 'wearer' && styles.outgoing]}
    >
      {!unsent && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {joinDetails(getSenderLabel(row), formatClockTime(message.createdAt))}
        </Text>
      )}
      {sender !== 'wearer' && (
        <View style={styles.status}>
          <Icon name={icon} size={isLargeText ? 22 : 16} color={color} />
          <Text variant="caption" color={color} style={styles.text}>
            {unsent?.status === 'failed' ? 'Failed to send' : label}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
  },
  outgoing: { justifyContent: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
});
