import { isSameDay } from 'date-fns';

import type { Schemas } from '../../services/api/types';
import type { UnsentMessage } from '../../services/messages/OutgoingStore';

type Message = Schemas['Message'];

export interface ThreadRow {
  message: Message;
  sender: 'viewer' | 'member' | 'wearer';
  /** True for the oldest loaded message of a day. */
  startsDay: boolean;
  /** Set while the message exists only on this phone. */
  unsent?: UnsentMessage;
  /** True for the viewer's undelivered message, until its text is sent again. */
  canResend: boolean;
}

function convertUnsentMessage(
  { id, wearerId, text, status, createdAt }: UnsentMessage,
  viewer: Schemas['User'],
): Message {
  return {
    id,
    wearerId,
    status,
    createdAt,
    isFromWearer: false,
    senderUserId: viewer.id,
    senderName: viewer.name,
    kind: 'text',
    body: text,
    audioUrl: null,
    durationSec: null,
    acknowledgedAt: null,
  };
}

function getSender(message: Message, viewerId: string): ThreadRow['sender'] {
  if (message.isFromWearer) return 'wearer';
  return message.senderUserId === viewerId ? 'viewer' : 'member';
}

/** Returns the rows newest first. Unsent messages stay at the end of the thread, where they are noticed. */
export function buildThreadRows(
  storedMessages: Message[],
  unsentMessages: UnsentMessage[],
  viewer: Schemas['User'],
): ThreadRow[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const pending = unsentMessages
    .filter(({ id }) => !storedIds.has(id))
    .reverse();
  const messages = [
    ...pending.map(unsent => convertUnsentMessage(unsent, viewer)),
    ...storedMessages,
  ];

  return messages.map((message, index) => {
    const sender = getSender(message, viewer.id);
    const unsent = pending[index];
    const older = messages[index + 1];
    const hasSameText = (other: Message) =>
      other.senderUserId === viewer.id && other.body === message.body;
    return {
      message,
      sender,
      unsent,
      startsDay:
        !older ||
        // An unsent message from an earlier day must not date the thread backward.
        (!isSameDay(message.createdAt, older.createdAt) &&
          new Date(message.createdAt) > new Date(older.createdAt)),
      canResend:
        !unsent &&
        sender === 'viewer' &&
        message.status === 'failed' &&
        !messages.slice(0, index).some(hasSameText),
    };
  });
}
