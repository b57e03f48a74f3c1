import { BackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCircles } from '../../hooks/useCircles';
import { DeleteAccountForm } from './DeleteAccountForm';
import { LastAdminCircles } from './LastAdminCircles';

export function DeleteAccountScreen() {
  const circlesQuery = useCircles();
  return (
    <Screen
      header={<BackHeader title="Delete account" />}
      onRefresh={circlesQuery.refetch}
    >
      <QueryView query={circlesQuery} hasOfflineBar={false}>
        {circles => {
          const blockingCircles = circles.filter(circle => circle.isLastAdmin);
          return blockingCircles.length > 0 ? (
            <LastAdminCircles circles={blockingCircles} />
          ) : (
            <DeleteAccountForm onLastAdmin={circlesQuery.refetch} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
