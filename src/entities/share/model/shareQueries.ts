import { keepPreviousData, useInfiniteQuery, type QueryClient } from '@tanstack/react-query';
import {
  exploreShares,
  getExploreSharesQueryKey,
  getExploreSharesUrl,
  getListBlockedUsersUrl,
  getListSharesUrl,
  type ExploreItem,
  type ExploreSharesParams,
} from '@/shared/api';
import { getLoadState, type LoadState } from '@/shared/lib/load-state';

export interface ShareList {
  state: LoadState<ExploreItem[]>;
  /** The error of the last request, also when `state` still holds earlier data. */
  error: unknown;
  /** True while `state` holds the result of the previous `params`. */
  isStale: boolean;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  /** Does nothing on the last page and during a request. */
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

/** Lists the public and group shares that match `params`, page by page. */
export function useShareList(params: ExploreSharesParams): ShareList {
  const query = useInfiniteQuery({
    queryKey: [...getExploreSharesQueryKey(params), 'pages'],
    queryFn: ({ pageParam, signal }) => exploreShares({ ...params, cursor: pageParam }, { signal }),
    initialPageParam: params.cursor,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });

  return {
    state: getLoadState(query),
    error: query.error,
    isStale: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}

/** Refetches every list and detail of shares. Query keys start with the path of the request. */
export function invalidateShareQueries(queryClient: QueryClient): Promise<void> {
  const paths = [getExploreSharesUrl(), getListSharesUrl(), getListBlockedUsersUrl()];
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => paths.some((path) => String(queryKey[0]).startsWith(path)),
  });
}
