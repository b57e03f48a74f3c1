import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';

interface MemberStatus {
  label: string;
  /** What the admin can do about it; set only when an alert may be missed. */
  advice?: string;
}

export function getMemberStatus(
  { name, rights, reachability }: Schemas['Member'],
  now: Date,
  isSelf: boolean,
): MemberStatus {
  const formatAdvice = (instruction: string) =>
    isSelf
      ? `Please ${instruction}.`
      : `Ask ${getFirstName(name)} to ${instruction}.`;

  switch (reachability.status) {
    case 'reachable':
      return {
        label: joinDetails('Gets alerts', !rights.location && 'no location'),
      };
    case 'may_be_silent':
      return {
        label: 'May be silent',
        advice: formatAdvice(
          'keep the ringer on, and let Kinbell through Do Not Disturb',
        ),
      };
    case 'device_inactive':
      return {
        label: `Last seen ${formatDate(reachability.lastSeenAt ?? now, now)}`,
        advice: formatAdvice('open Kinbell and send a test alert from Profile'),
      };
    case 'notifications_off':
      return {
        label: 'Notifications off',
        advice: formatAdvice(
          'allow notifications for Kinbell in the phone’s settings',
        ),
      };
    case 'no_device':
      return {
        label: 'Not signed in on a phone',
        advice: formatAdvice('sign in to Kinbell and allow notifications'),
      };
    case 'no_alerts_right':
      return { label: 'Doesn’t get alerts' };
  }
}
