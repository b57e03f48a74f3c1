import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay } from 'date-fns/constants';
import { Platform } from 'react-native';
import { createJoinLink } from '../../navigation/destinations';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { formatCount } from '../../utils/text';

type Invite = Schemas['Invite'];

/** A pending invite can expire while its screen is open. */
export function getInviteStatus(
  { status, expiresAt }: Invite,
  now: Date,
): Invite['status'] {
  return status === 'pending' && new Date(expiresAt) <= now
    ? 'expired'
    : status;
}

/** Returns "K7QM 2XPD". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

export function formatInviteTarget({ channel, target }: Invite): string {
  // Deleting an account erases its address from the invites to it.
  if (!target) return 'Unnamed contact';
  return channel === 'phone' ? formatPhone(target) : target;
}

export function formatTimeLeft({ expiresAt }: Invite, now: Date): string {
  const minuteCount = differenceInMinutes(expiresAt, now);
  return minuteCount < minutesInDay
    ? 'less than a day left'
    : `${formatCount(Math.round(minuteCount / minutesInDay), 'day')} left`;
}

export function buildInviteMessage(
  { code }: Invite,
  wearerName: string,
): string {
  return `Please join ${getFirstName(wearerName)}’s Care Circle. Install the Kinbell app and enter the code ${formatInviteCode(code)}, or open ${createJoinLink(code)}`;
}

export function buildSmsUrl(phone: string, message: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${phone}${separator}body=${encodeURIComponent(message)}`;
}
