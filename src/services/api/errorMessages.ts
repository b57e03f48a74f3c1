import { ApiError, type ApiErrorCode } from './ApiError';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const CONNECTION_MESSAGE =
  'Can’t reach Kinbell. Check your connection and try again.';
const SIGNED_OUT_MESSAGE = 'Please sign in again.';

const MESSAGES: Record<ApiErrorCode, string> = {
  ack_timeout: CONNECTION_MESSAGE,
  alert_resolved: 'This alert is already resolved.',
  already_handled: 'Someone else is already handling this.',
  already_member: 'You’re already in this circle.',
  audio_disabled: 'Voice messages are turned off for this watch.',
  body_too_large: 'That’s too long. Shorten it and try again.',
  circle_full: 'This circle is full. An admin can remove someone to make room.',
  code_expired: 'Code expired',
  email_taken: 'An account with this email already exists.',
  internal_error: GENERIC_MESSAGE,
  invalid_credentials: 'The email or password isn’t right.',
  invalid_refresh_token: SIGNED_OUT_MESSAGE,
  invalid_request: 'Some details aren’t right. Check them and try again.',
  invite_expired: 'This invitation has expired. Ask for a new one.',
  invite_invalid: 'This code isn’t valid. Check it, or ask for a new one.',
  last_admin: 'A circle needs an admin. Make someone else an admin first.',
  location_sharing_off: 'Location sharing off',
  messages_disabled: 'Messages are turned off for this watch.',
  network_error: CONNECTION_MESSAGE,
  no_device: 'This phone can’t get alerts yet. Allow notifications first.',
  not_connected: CONNECTION_MESSAGE,
  not_found: 'This is no longer available.',
  not_handler: 'Only the person handling this alert can do that.',
  not_permitted: 'Not permitted',
  rate_limited: 'Too many tries. Wait a little and try again.',
  task_limit_reached: 'The planner is full. Delete a task to add another.',
  terms_outdated: 'The terms have just changed. Please read the new version.',
  terms_required: 'Please accept the terms to continue.',
  too_many_wrong_codes: 'Too many wrong codes',
  unauthorized: SIGNED_OUT_MESSAGE,
  unavailable: 'Kinbell is unavailable right now. Try again in a moment.',
  unsupported_audio: 'This voice message can’t be played.',
  watch_already_paired: 'Watch already paired',
  watch_not_paired: 'No watch is paired with this circle.',
  watch_offline: 'Watch offline — turn it on and retry',
  wrong_code: 'Wrong code',
  wrong_password: 'That password isn’t right.',
};

/** The text that users see for any thrown value; never a technical message. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return GENERIC_MESSAGE;
  }
  const { retryAfterSec } = error.body;
  if (error.code === 'rate_limited' && retryAfterSec) {
    return `Too many tries. Try again in ${Math.ceil(retryAfterSec / 60)} min.`;
  }
  // A newer server can send a code that this build does not know.
  return MESSAGES[error.code] ?? GENERIC_MESSAGE;
}
