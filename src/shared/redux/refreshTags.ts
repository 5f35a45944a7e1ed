import { QueryStatus } from '@reduxjs/toolkit/query';
import { baseApi, type Tag } from './baseApi';
import type { AppThunk } from './store';

/**
 * Refetches the queries that provide `tags`. A query that is already running may have read
 * the old data, and invalidation skips it, so it is refetched once it has settled.
 */
export function refreshTags(tags: readonly Tag[]): AppThunk {
  return (dispatch, getState) => {
    const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
    dispatch(baseApi.util.invalidateTags([...tags]));
    runningQueries.forEach(async query => {
      await query;
      const staleQueries = baseApi.util.selectInvalidatedBy(getState(), tags);
      if (
        staleQueries.some(
          ({ queryCacheKey }) => queryCacheKey === query.queryCacheKey,
        )
      ) {
        query.refetch();
      }
    });
  };
}

/** Refreshes `tag` if the last request of a query that provides it failed. */
export function retryFailedQueries(tag: Tag): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { queries } = state[baseApi.reducerPath];
    const hasFailedQuery = baseApi.util
      .selectInvalidatedBy(state, [tag])
      .some(
        ({ queryCacheKey }) =>
          queries[queryCacheKey]?.status === QueryStatus.rejected,
      );
    if (hasFailedQuery) {
      dispatch(refreshTags([tag]));
    }
  };
}
