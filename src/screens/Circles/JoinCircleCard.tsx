import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { useAcceptInvite } from '../../hooks/useCircleMutations';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useTheme } from '../../theme';
import { inviteCodeSchema } from '../CareCircle/formSchemas';
import { useEnterCircle } from '../CareCircle/useEnterCircle';

const joinSchema = z.object({ code: inviteCodeSchema });

export function JoinCircleCard({ initialCode = '' }: { initialCode?: string }) {
  const { isLargeText } = useTheme();
  const isOffline = useIsOffline();
  const acceptInvite = useAcceptInvite();
  const enterCircle = useEnterCircle();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: initialCode },
  });

  const joinCircle = form.handleSubmit(body =>
    acceptInvite.mutateAsync(body).then(
      circle => enterCircle(circle.id),
      error => form.setError('code', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Card>
      <FormField
        control={form.control}
        name="code"
        label="Have an invite code?"
        placeholder={isLargeText ? '8 characters' : '8 letters and numbers'}
        hint={isOffline ? 'Connect to the internet to join.' : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <Button
        label="Join circle"
        variant={initialCode ? 'primary' : 'secondary'}
        isBusy={acceptInvite.isPending}
        isDisabled={isOffline}
        onPress={() => void joinCircle()}
      />
    </Card>
  );
}
