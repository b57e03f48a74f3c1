import {
  QueryClient,
  type InvalidateOptions,
  type InvalidateQueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

/**
 * React Query restarts an invalidated request only if its query has data. A
 * first load continues, and its response counts as fresh although it can predate
 * the event. This client lets that load finish and then repeats it.
 */
export class EventSafeQueryClient extends QueryClient {
  override invalidateQueries<Key extends QueryKey = QueryKey>(
    filters?: InvalidateQueryFilters<Key>,
    options?: InvalidateOptions,
  ): Promise<void> {
    if (options?.cancelRefetch !== false) {
      this.repeatFirstLoads(filters);
    }
    return super.invalidateQueries(filters, options);
  }

  private repeatFirstLoads(filters?: InvalidateQueryFilters): void {
    const firstLoads = this.getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .filter(query => query.state.data === undefined);
    for (const query of firstLoads) {
      // `fetch` joins the request in flight, and resolves once its data is stored.
      query.fetch().then(
        () =>
          super.invalidateQueries(
            { queryKey: query.queryKey, exact: true },
            { cancelRefetch: false },
          ),
        // A failed or cancelled load stores no data.
        () => undefined,
      );
    }
  }
}
