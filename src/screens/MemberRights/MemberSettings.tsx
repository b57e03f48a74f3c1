import { StackActions, useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateMember } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import type { ConfirmOptions } from '../../platform/PlatformServices';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatMonth } from '../../utils/time';
import {
  LAST_ADMIN_EXPLANATION,
  LeaveCircleRow,
} from '../CareCircle/LeaveCircleRow';
import { getMemberStatus } from '../CareCircle/memberStatus';
import { PersonHeading } from '../CareCircle/PersonHeading';
import { RightsSwitches } from '../CareCircle/RightsSwitches';
import { useAction } from '../../hooks/useAction';
import { RemoveMemberRow } from './RemoveMemberRow';

const ROLE_OPTIONS = [
  { value: 'member', label: 'Member' },
  { value: 'admin', label: 'Admin' },
] as const;

function getRoleConfirmation(
  role: Schemas['Role'],
  firstName: string,
  isSelf: boolean,
): ConfirmOptions {
  if (role === 'admin') {
    return {
      title: `Make ${firstName} an admin?`,
      message:
        'An admin has every right, and can remove anyone, including you.',
      confirmLabel: 'Make admin',
    };
  }
  return {
    title: isSelf ? 'Stop being an admin?' : `Make ${firstName} a member?`,
    message: `${isSelf ? 'You' : firstName} will no longer manage the members, their rights or the watch.`,
    confirmLabel: isSelf ? 'Become a member' : 'Make member',
    isDestructive: true,
  };
}

interface MemberSettingsProps {
  circle: Schemas['Circle'];
  member: Schemas['Member'];
  isSelf: boolean;
}

export function MemberSettings({
  circle,
  member,
  isSelf,
}: MemberSettingsProps) {
  const navigation = useNavigation();
  const runAction = useAction();
  const isOffline = useIsOffline();
  const { mutateAsync: updateMember, pendingUpdates } = useUpdateMember(
    circle.id,
    member.userId,
  );
  const status = getMemberStatus(member, useNow(), isSelf);
  const firstName = getFirstName(member.name);
  const isLastAdmin = isSelf && circle.isLastAdmin;
  const { role, rights } = pendingUpdates.reduce<Schemas['Member']>(
    (current, update) => ({
      ...current,
      ...update,
      rights: { ...current.rights, ...update.rights },
    }),
    member,
  );

  const changeRole = (nextRole: Schemas['Role']) => {
    if (nextRole === role) {
      return;
    }
    runAction(
      async () => {
        await updateMember({ role: nextRole });
        if (isSelf) {
          navigation.dispatch(StackActions.popToTop());
        }
      },
      getRoleConfirmation(nextRole, firstName, isSelf),
    );
  };

  return (
    <>
      <PersonHeading
        name={member.name}
        subtitle={`Joined ${formatMonth(member.joinedAt)}`}
      />
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={changeRole}
        isDisabled={isOffline || isLastAdmin}
      />
      {isLastAdmin && (
        <Notice
          icon="shield-account-outline"
          message={LAST_ADMIN_EXPLANATION}
        />
      )}
      {status.advice !== undefined && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={status.label}
          message={status.advice}
        />
      )}
      <RightsSwitches
        label={`${isSelf ? 'You' : firstName} can`}
        footnote={
          role === 'admin' ? 'An admin always has every right.' : undefined
        }
        wearerName={circle.name}
        rights={rights}
        isDisabled={isOffline || role === 'admin'}
        onChange={change => runAction(() => updateMember({ rights: change }))}
      />
      <RowGroup>
        {isSelf ? (
          <LeaveCircleRow circle={circle} />
        ) : (
          <RemoveMemberRow circle={circle} member={member} />
        )}
      </RowGroup>
    </>
  );
}
