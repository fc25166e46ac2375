import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from './client-context.tsx';
import type { CopyQuery } from './query-cache.ts';

const DEFAULT_FIRST_PAGE_SIZE = 50;
/** The limit grows geometrically, so scrolling to row n reads O(n) rows in total. */
const PAGE_GROWTH_FACTOR = 4;

/**
 * Runs `runQuery(db, ...args)` on the copy, and again whenever a table that it read changes.
 * Returns undefined until the result arrives. `args` must be JSON values.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  runQuery: CopyQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  return useQuery(useClient().queries.getQueryOptions(runQuery, args)).data;
}

/** Like `useLiveQuery`, but returns the previous result while new `args` load. */
export function useRetainedQuery<Args extends unknown[], Result>(
  runQuery: CopyQuery<Args, Result>,
  ...args: Args
): Result | undefined {
  const options = useClient().queries.getQueryOptions(runQuery, args);
  return useQuery({ ...options, placeholderData: keepPreviousData }).data;
}

export interface PagedRows<Row> {
  rows: Row[] | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

/** A live query for a long list. The previous rows stay visible while a new `filter` loads. */
export function usePagedQuery<Filter, Row>(
  listRows: CopyQuery<[filter: Filter, limit: number], Row[]>,
  filter: Filter,
  firstPageSize = DEFAULT_FIRST_PAGE_SIZE,
): PagedRows<Row> {
  const filterKey = JSON.stringify(filter);
  const [page, setPage] = useState({ filterKey, limit: firstPageSize });
  const limit = page.filterKey === filterKey ? page.limit : firstPageSize;
  // The extra row shows whether there are more.
  const data = useRetainedQuery(listRows, filter, limit + 1);
  const hasMore = data !== undefined && data.length > limit;
  return {
    rows: data?.slice(0, limit),
    hasMore,
    loadMore() {
      if (hasMore) setPage({ filterKey, limit: limit * PAGE_GROWTH_FACTOR });
    },
  };
}
