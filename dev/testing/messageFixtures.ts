import type { Schemas } from '../../src/services/api/types';

/** A text that the default user has just sent. */
export function buildMessage(
  overrides: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: 'message-1',
    wearerId: 'wearer-rose',
    isFromWearer: false,
    senderUserId: 'user-anna',
    senderName: 'Anna Whitfield',
    kind: 'text',
    body: 'Drink water please',
    audioUrl: null,
    durationSec: null,
    status: 'sent',
    createdAt: new Date().toISOString(),
    acknowledgedAt: null,
    ...overrides,
  };
}

export function buildWearerMessage(
  overrides: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return buildMessage({
    isFromWearer: true,
    senderUserId: null,
    senderName: 'Rose Whitfield',
    body: 'Back from my walk',
    status: 'delivered',
    ...overrides,
  });
}

export function buildAudioMessage(id: string): Schemas['Message'] {
  return buildWearerMessage({
    id,
    kind: 'audio',
    body: null,
    audioUrl: `/messages/${id}/audio`,
    durationSec: 10,
  });
}
