import type { Schemas } from '../api/types';

export type ServerFrame = Schemas['ServerFrame'];
export type ClientFrame = Schemas['ClientFrame'];

export type EventType = Exclude<ServerFrame['type'], 'request:ack'>;

export type EventPayload<Type extends EventType> = Extract<
  ServerFrame,
  { type: Type }
>['payload'];
