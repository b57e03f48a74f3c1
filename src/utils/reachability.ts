import type { Schemas } from '../services/api/types';
import { getFirstName } from './names';

type Member = Schemas['Member'];

const PROBLEMS: Partial<Record<Schemas['ReachabilityStatus'], string>> = {
  notifications_off: 'has notifications turned off',
  no_device: 'isn’t signed in on a phone',
  no_alerts_right: 'isn’t set to get alerts',
  device_inactive: 'hasn’t opened Kinbell in over a month',
};

export interface ReachabilitySummary {
  /** For example "3 of 4 can get alerts". */
  title: string;
  /** One sentence for each member who may miss an alert. */
  message?: string;
  /** True when a member who is meant to get alerts may not get them. */
  hasProblem: boolean;
}

export function getReachabilitySummary(
  members: readonly Member[],
): ReachabilitySummary {
  const reachableCount = members.filter(
    member => member.reachability.canGetAlerts,
  ).length;
  const affectedMembers = members.filter(
    member => PROBLEMS[member.reachability.status],
  );
  const sentences = affectedMembers.map(
    ({ name, reachability }) =>
      `${getFirstName(name)} ${PROBLEMS[reachability.status]}.`,
  );
  return {
    title: `${reachableCount} of ${members.length} can get alerts`,
    message: sentences.join(' ') || undefined,
    hasProblem: affectedMembers.some(member => member.rights.alerts),
  };
}
