import { useState } from 'react';

import { BackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { EmptyState } from '../../components/StateViews';
import { useAlert, useAlertViewReport } from '../../hooks/useAlerts';
import { useCircle } from '../../hooks/useCircles';
import type { RootScreenProps } from '../../navigation/types';
import { getErrorStatus } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { AlertActions } from './AlertActions';
import { AlertContent } from './AlertContent';
import { AlertHeader, AlertHeaderOverflow } from './AlertHeader';
import { QuickActions } from './QuickActions';
import { ResolveSheet } from './ResolveSheet';
import { ShareAlertButton } from './ShareAlertButton';

const statusOrder: Schemas['AlertStatus'][] = [
  'open',
  'acknowledged',
  'resolved',
];

/** Status only moves forward, so the copy that is further along is the newer one. */
function pickNewerAlert(
  detail?: Schemas['Alert'],
  listed?: Schemas['AlertSummary'],
) {
  if (!detail || !listed) return detail ?? listed;
  return statusOrder.indexOf(listed.status) > statusOrder.indexOf(detail.status)
    ? listed
    : detail;
}

export function AlertDetailScreen({
  route: { params },
  navigation,
}: RootScreenProps<'AlertDetail'>) {
  const circle = useCircle(params.wearerId);
  const query = useAlert(params);
  const detail = query.data;
  // The circle's own copy lets the user answer and call before the details load, or when they fail to.
  const alert = pickNewerAlert(
    detail,
    circle?.activeAlerts.find(({ id }) => id === params.alertId),
  );
  const isUnresolved = alert !== undefined && alert.status !== 'resolved';
  const [isResolveSheetVisible, setIsResolveSheetVisible] = useState(false);
  useAlertViewReport(params.alertId, isUnresolved);

  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen header={<BackHeader title="Alert" />}>
        <EmptyState
          icon="bell-remove"
          tone="neutral"
          title="This alert is no longer available"
          message="It is over two years old, or you are no longer in its circle."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      hasTopInset={!alert}
      header={
        alert ? (
          <AlertHeader alert={alert} detail={detail} />
        ) : (
          <BackHeader title="Alert" />
        )
      }
      footer={
        isUnresolved ? (
          <AlertActions
            alert={alert}
            otherOpenAlertIds={detail?.otherOpenAlertIds ?? []}
            onResolve={() => setIsResolveSheetVisible(true)}
          />
        ) : (
          detail && <ShareAlertButton alert={detail} />
        )
      }
      onRefresh={query.refetch}
      contentStyle={{ paddingTop: spacing.md + 2 }}
    >
      {alert && <AlertHeaderOverflow alert={alert} detail={detail} />}
      {isUnresolved && !detail && circle && (
        <QuickActions wearerName={circle.name} wearerPhone={circle.phone} />
      )}
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={210} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {loadedAlert => <AlertContent alert={loadedAlert} />}
      </QueryView>
      {alert && (
        <ResolveSheet
          alert={alert}
          otherAlertIds={detail?.otherUnresolvedAlertIds ?? []}
          isVisible={isResolveSheetVisible}
          onClose={() => setIsResolveSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
