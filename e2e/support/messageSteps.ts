import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { getServerTime, postWatchRecord, sendRequest } from './devServer';
import { expect, getButton, getField } from './fixtures';
import type { TestCircle } from './testData';

/** A three-second tone. */
const CLIP_PATH = 'server/internal/audio/testdata/tone.mp3';

interface MessageCommand {
  imei: string;
  type: string;
  payload: { messageId: string; text: string };
}

export function getMessageRow(page: Page, text: string): Locator {
  return page
    .getByTestId('message-row')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** The payloads that the watch of `circle` has received, oldest first. */
export async function getMessageCommands(circle: TestCircle) {
  const commands = await sendRequest<MessageCommand[]>({
    method: 'get',
    url: '/dev/commands',
  });
  return commands
    .filter(({ imei, type }) => imei === circle.imei && type === 'sendMessage')
    .map(({ payload }) => payload);
}

/** Waits until the watch has the message with `text`, then reports on it. */
export async function postStatusRecord(
  circle: TestCircle,
  type: 'delivered' | 'ack',
  text: string,
): Promise<void> {
  const findCommand = async () =>
    (await getMessageCommands(circle)).find(command => command.text === text);
  await expect.poll(findCommand).toBeDefined();
  await postWatchRecord(circle.imei, type, {
    messageId: (await findCommand())?.messageId,
    at: await getServerTime(),
  });
}

export async function postTextRecord(
  circle: TestCircle,
  text: string,
  at?: Date,
): Promise<void> {
  await postWatchRecord(circle.imei, 'msg', {
    text,
    at: at ?? (await getServerTime()),
  });
}

export async function postAudioRecord(circle: TestCircle): Promise<void> {
  await postWatchRecord(circle.imei, 'msg', {
    audioBase64: readFileSync(CLIP_PATH, 'base64'),
    at: await getServerTime(),
  });
}
