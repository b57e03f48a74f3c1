import type { IconName } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';

type Rights = Schemas['Rights'];

interface RightsSwitchesProps {
  label: string;
  footnote?: string;
  wearerName: string;
  rights: Rights;
  onChange: (change: Schemas['RightsPatch']) => void;
  isDisabled?: boolean;
}

export function RightsSwitches({
  label,
  footnote,
  wearerName,
  rights,
  onChange,
  isDisabled,
}: RightsSwitchesProps) {
  const rows: {
    right: keyof Rights;
    icon: IconName;
    title: string;
    subtitle?: string;
  }[] = [
    {
      right: 'alerts',
      icon: 'bell-outline',
      title: 'Get and handle alerts',
      subtitle: 'Also the emergency info',
    },
    {
      right: 'message',
      icon: 'message-text-outline',
      title: `Message ${getFirstName(wearerName)}`,
    },
    {
      right: 'location',
      icon: 'map-marker-outline',
      title: 'See location',
      subtitle: 'Also the map in an alert',
    },
    { right: 'vitals', icon: 'watch', title: 'See watch vitals' },
    { right: 'planEdit', icon: 'calendar-edit', title: 'Edit the planner' },
  ];
  return (
    <RowGroup label={label} footnote={footnote}>
      {rows.map(({ right, ...row }) => (
        <SwitchRow
          key={right}
          {...row}
          value={rights[right]}
          isDisabled={isDisabled}
          onValueChange={value => onChange({ [right]: value })}
        />
      ))}
    </RowGroup>
  );
}
