/** One infinite query that pages through any generated `{items, nextCursor}` endpoint. */
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { ApiRequest } from './baseQuery';
import { api } from './index';
import type { Tag } from './tags';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

type Endpoints = typeof api.endpoints;
type ResultOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];

export type PagedEndpointName = {
  [Name in keyof Endpoints]: ResultOf<Name> extends Page<{ id: string | number }> ? Name : never;
}[keyof Endpoints];

export type PagedItem<Name extends PagedEndpointName> = ResultOf<Name>['items'][number];

export type PagedArgs<Name extends PagedEndpointName> = Omit<
  Endpoints[Name]['Types']['QueryArg'],
  'cursor'
>;

export interface PagedQuery<Item> {
  /** The items of all loaded pages. */
  currentData?: Item[];
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => unknown;
}

interface PagesArg {
  endpointName: PagedEndpointName;
  args: object;
}

interface ListDefinition {
  query: (args: object) => ApiRequest;
  providesTags: Tag[];
}

function getListDefinition(endpointName: PagedEndpointName): ListDefinition {
  let listDefinition: unknown;
  // `enhanceEndpoints` is RTK Query's only public access to an endpoint's definition.
  api.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition: unknown) => {
        listDefinition = definition;
      },
    },
  });
  return listDefinition as ListDefinition;
}

const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page<unknown>, PagesArg, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        getListDefinition(endpointName).query({ ...args, cursor: pageParam ?? undefined }),
      providesTags: (_result, _error, { endpointName }) =>
        getListDefinition(endpointName).providesTags,
    }),
  }),
});

/** Example: `usePagedQuery('listParties', { search })`. */
export function usePagedQuery<Name extends PagedEndpointName>(
  endpointName: Name,
  args: PagedArgs<Name> | SkipToken,
): PagedQuery<PagedItem<Name>> {
  const query = useListPagesInfiniteQuery(args === skipToken ? skipToken : { endpointName, args });
  const { currentData, error, isFetching, isFetchingNextPage, hasNextPage, refetch } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items as PagedItem<Name>[]),
    [currentData],
  );

  function fetchNextPage() {
    if (hasNextPage && !isFetching) void query.fetchNextPage();
  }

  return {
    currentData: items,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  };
}
