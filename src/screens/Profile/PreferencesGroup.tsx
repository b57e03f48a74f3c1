import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useNotificationPreferences,
  useUpdateProfile,
} from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';

const TOPICS = [
  { key: 'messages', title: 'Messages', icon: 'message-text-outline' },
  { key: 'lowBattery', title: 'Low battery', icon: 'battery-20' },
  { key: 'watchOffline', title: 'Watch offline', icon: 'watch' },
  { key: 'missedMedication', title: 'Missed medication', icon: 'pill' },
] as const;

export function PreferencesGroup() {
  const preferences = useNotificationPreferences();
  const updateProfile = useUpdateProfile();
  const runAction = useAction();
  const isOffline = useIsOffline();

  return (
    <RowGroup label="Notify me about">
      <Row
        icon="alarm-light"
        iconTone="danger"
        title="Alerts"
        detail="Always on"
      />
      {TOPICS.map(({ key, title, icon }) => (
        <SwitchRow
          key={key}
          icon={icon}
          title={title}
          value={preferences[key]}
          isDisabled={isOffline}
          onValueChange={isEnabled =>
            runAction(() =>
              updateProfile.mutateAsync({
                notificationPreferences: { [key]: isEnabled },
              }),
            )
          }
        />
      ))}
    </RowGroup>
  );
}
