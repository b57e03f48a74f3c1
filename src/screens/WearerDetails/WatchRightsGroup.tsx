import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useUpdateCircle } from '../../hooks/useCircleMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ConfirmOptions } from '../../platform/PlatformServices';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { useAction } from '../../hooks/useAction';

type WatchRight = keyof Schemas['WatchRights'];

export function WatchRightsGroup({ circle }: { circle: Schemas['Circle'] }) {
  const runAction = useAction();
  const isOffline = useIsOffline();
  const { mutateAsync: updateCircle, pendingUpdates } = useUpdateCircle(
    circle.id,
  );
  const firstName = getFirstName(circle.name);
  const isAdmin = circle.role === 'admin';
  const watchRights = pendingUpdates.reduce(
    (current, update) => ({ ...current, ...update.watchRights }),
    circle.watchRights,
  );

  const getSwitchProps = (
    right: WatchRight,
    turnOffConfirmation?: ConfirmOptions,
  ) => ({
    value: watchRights[right],
    isDisabled: isOffline || !isAdmin,
    onValueChange: (value: boolean) =>
      runAction(
        () => updateCircle({ watchRights: { [right]: value } }),
        value ? undefined : turnOffConfirmation,
      ),
  });

  return (
    <RowGroup
      label={`${firstName}’s watch can`}
      footnote={isAdmin ? undefined : 'Only an admin can change these.'}
    >
      <SwitchRow
        icon="message-text-outline"
        title="Receive messages"
        {...getSwitchProps('receiveMessages')}
      />
      <SwitchRow
        icon="microphone-outline"
        title="Send voice messages"
        {...getSwitchProps('sendAudio')}
      />
      <SwitchRow
        icon="map-marker-outline"
        title="Share location"
        subtitle="When off, alerts have no location either"
        {...getSwitchProps('shareLocation', {
          title: 'Turn off location sharing?',
          message: `Nobody will see where ${firstName} is, even in an emergency.`,
          confirmLabel: 'Turn off',
          isDestructive: true,
        })}
      />
    </RowGroup>
  );
}
