import { useToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTestAlert } from '../../hooks/useTestAlert';

/** Returns the props of a Row or a Button that sends the user a test alert. */
export function useTestAlertButton() {
  const testAlert = useTestAlert();
  const runAction = useAction();
  const showToast = useToast();
  const isOffline = useIsOffline();

  const sendTestAlert = async () => {
    await testAlert.mutateAsync();
    showToast('Test alert sent. Only you get it.');
  };

  return {
    icon: 'bell-ring-outline',
    isBusy: testAlert.isPending,
    isDisabled: isOffline,
    onPress: () => runAction(sendTestAlert),
  } as const;
}
