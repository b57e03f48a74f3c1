import type { NotificationData } from '../platform/PlatformServices';
import type { RootStackParamList } from './types';

type Route = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** Where a tapped push or a link leads. */
export interface Destination {
  route: Route;
  /** The circle to select first. */
  wearerId?: string;
}

const JOIN_LINK_PATTERN = /kinbell:\/\/\/?join\/([a-z0-9-]+)/i;

export function createJoinLink(inviteCode: string): string {
  return `kinbell://join/${inviteCode}`;
}

/** Finds the code in a join link, or in pasted text that contains one. */
export function parseJoinLink(text: string): string | undefined {
  return JOIN_LINK_PATTERN.exec(text)?.[1];
}

export function getLinkDestination(url: string): Destination | undefined {
  const inviteCode = parseJoinLink(url);
  return inviteCode
    ? { route: { name: 'Circles', params: { inviteCode } } }
    : undefined;
}

function getCircleRoute(
  { type, alertId }: NotificationData,
  wearerId: string,
): Route {
  if (typeof alertId === 'string' && alertId !== '') {
    return { name: 'AlertDetail', params: { wearerId, alertId } };
  }
  switch (type) {
    case 'message_new':
    case 'message_acknowledged':
      return { name: 'Tabs', params: { screen: 'Messages' } };
    case 'battery_low':
    case 'watch_offline':
    case 'watch_online':
      return { name: 'Vitals', params: undefined };
    case 'task_missed':
      return { name: 'Tabs', params: { screen: 'Planner' } };
    case 'member_joined':
    case 'member_unreachable':
      return { name: 'CircleMembers', params: { wearerId } };
    default:
      return { name: 'Tabs', params: { screen: 'Home' } };
  }
}

export function getPushDestination(
  data: NotificationData,
): Destination | undefined {
  const { type, wearerId } = data;
  // A test alert and a deleted circle have no screen to open.
  if (
    typeof wearerId !== 'string' ||
    wearerId === '' ||
    type === 'alert_test' ||
    type === 'circle_deleted'
  ) {
    return undefined;
  }
  return { wearerId, route: getCircleRoute(data, wearerId) };
}
