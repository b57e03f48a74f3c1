import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorCode, type ApiErrorCode } from '../services/api/ApiError';
import { getErrorMessage } from '../services/api/errorMessages';

const NEXT_STEPS: Partial<Record<ApiErrorCode, string>> = {
  code_expired: 'Enter the code that the watch shows now.',
  too_many_wrong_codes: 'Wait for the watch to show a new code.',
  watch_already_paired: 'Ask an admin of its circle to invite you.',
  watch_offline: 'Check the IMEI too.',
  wrong_code: 'Check the 6 digits on the watch.',
};

interface SubmitButtonProps {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'danger';
  onPress: () => unknown;
  isBusy: boolean;
  /** The failure of the last attempt. */
  error: unknown;
}

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
}

/** A form's main button, under the reason why it failed or is disabled. */
export function SubmitButton({
  error,
  onPress,
  ...buttonProps
}: SubmitButtonProps) {
  const isOffline = useIsOffline();
  // Above an open keyboard, the error would leave a small phone no room for the fields.
  const isKeyboardOpen = useIsKeyboardOpen();
  const code = getErrorCode(error);

  const submitForm = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="You’re offline. Connect to continue."
        />
      )}
      {Boolean(error) && !isOffline && !isKeyboardOpen && (
        <Notice
          tone="danger"
          title={getErrorMessage(error)}
          message={code && NEXT_STEPS[code]}
        />
      )}
      <Button {...buttonProps} isDisabled={isOffline} onPress={submitForm} />
    </>
  );
}
