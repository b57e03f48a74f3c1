import { useNavigation } from '@react-navigation/native';
import { useCircleSelection } from '../../contexts/SelectedCircleContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Returns a function that opens a new circle's Home, asking for notifications first. */
export function useEnterCircle() {
  const navigation = useNavigation();
  const { selectCircle } = useCircleSelection();
  const { permission } = useNotificationPermission();

  return (wearerId: string): void => {
    selectCircle(wearerId);
    navigation.reset({
      routes: permission?.isGranted
        ? [{ name: 'Tabs' }]
        : [{ name: 'Tabs' }, { name: 'NotificationPermission' }],
    });
  };
}
