import { TitleHeader } from '../../components/Header';
import { OfflineBar } from '../../components/OfflineBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { useRefreshCircle } from '../../hooks/useCircles';
import { useWearerLocation } from '../../hooks/useWearerLocation';
import { radii } from '../../theme';
import { LocationMap } from './LocationMap';
import { NoFixState } from './NoFixState';

function LocationSkeleton() {
  return (
    <>
      <Skeleton height={420} radius={radii.dialog} />
      <Skeleton height={186} radius={radii.dialog} />
    </>
  );
}

export function LocationScreen() {
  const circle = useSelectedCircle();
  const query = useWearerLocation(circle);
  const refreshCircle = useRefreshCircle();
  const { shareLocation } = circle.watchRights;

  if (circle.rights.location && shareLocation && query.data?.fix) {
    return (
      <LocationMap
        circle={circle}
        fix={query.data.fix}
        locateRequest={query.data.locateRequest}
        offlineBar={
          <OfflineBar
            updatedAt={query.dataUpdatedAt}
            hasRefreshFailed={query.isError}
          />
        }
      />
    );
  }
  return (
    <Screen
      header={<TitleHeader title="Location" subtitle={circle.name} />}
      hasTabBar
      onRefresh={() => refreshCircle(circle.id)}
    >
      <QueryView
        query={query}
        isPermitted={circle.rights.location}
        skeleton={<LocationSkeleton />}
      >
        {location => (
          <NoFixState
            circle={circle}
            isSharingEnabled={shareLocation && location.isSharingEnabled}
            locateRequest={location.locateRequest}
          />
        )}
      </QueryView>
    </Screen>
  );
}
