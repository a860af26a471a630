import type { InputOf, Operation, OutputOf } from '@society-gate/core/kit/operation';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type * as v from 'valibot';
import { NotSent, send } from './client';
import { session, useSession } from './session';

/** For reads that are too large or too rare to keep on the device, such as older history. They need the network. */
const queries = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });

session.subscribe(() => session.get() ?? queries.clear());

export type ReadStatus = 'loading' | 'error' | 'offline' | 'ready';

interface Read {
  status: ReadStatus;
  retry(): void;
}

function statusOf({ isPending, error }: { isPending: boolean; error: Error | null }): ReadStatus {
  if (error) return error instanceof NotSent && !error.reached ? 'offline' : 'error';
  return isPending ? 'loading' : 'ready';
}

function useKey(op: Operation, input: unknown): unknown[] {
  const current = useSession();
  return [op.name, current?.user.id, current?.membership?.id, input];
}

export function useRead<Op extends Operation>(
  op: Op,
  input: InputOf<Op>,
  freshForMs = 0,
): Read & { data?: OutputOf<Op> } {
  const query = useQuery(
    { queryKey: useKey(op, input), queryFn: () => send(op, input), staleTime: freshForMs },
    queries,
  );
  return { data: query.data, status: statusOf(query), retry: () => query.refetch() };
}

type PagedOperation = Operation<v.GenericSchema, v.GenericSchema<unknown, { items: unknown[]; next?: string }>>;

/** Pages through a list whose input takes the last reply's `next` as `after`. */
export function usePages<Op extends PagedOperation>(
  op: Op,
  input: InputOf<Op> & object,
): Read & { items: OutputOf<Op>['items'][number][]; loadMore(): void } {
  const query = useInfiniteQuery(
    {
      queryKey: [...useKey(op, input), 'pages'],
      queryFn: ({ pageParam }): Promise<OutputOf<Op>> => send(op, { ...input, after: pageParam }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
    },
    queries,
  );
  return {
    items: query.data?.pages.flatMap((page) => page.items) ?? [],
    status: statusOf(query),
    retry: () => query.refetch(),
    loadMore: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}
