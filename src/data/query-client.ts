import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';

import type { UserTable } from './user-tables';
import { formatFailureMessage } from '../domain/failure-message';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query reloads after a mutation writes one of these tables. */
      readTables?: readonly UserTable[];
    };
    mutationMeta: {
      writtenTables?: readonly UserTable[];
      /** The first sentence of the failure message. Null when the screen shows the failure itself. */
      failureSummary?: string | null;
    };
  }
}

/** `showFailure` receives the user-facing message of each failed mutation. */
export function createQueryClient(showFailure: (message: string) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // The default networkMode pauses every query and mutation while the device is offline.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        // A screen with nothing to show falls back to its error boundary.
        throwOnError: (_error, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) =>
        invalidateTables(queryClient, mutation.meta?.writtenTables ?? []),
      onError: (error, _variables, _context, mutation) => {
        const { failureSummary = 'Couldn’t save that change.' } = mutation.meta ?? {};
        if (failureSummary !== null) showFailure(formatFailureMessage(failureSummary, error));
      },
    }),
  });
  return queryClient;
}

async function invalidateTables(queryClient: QueryClient, writtenTables: readonly UserTable[]): Promise<void> {
  function readsWrittenTable(query: Query): boolean {
    return writtenTables.some((table) => query.meta?.readTables?.includes(table));
  }
  // A screen that mounts later must not render, or start editing, outdated rows.
  queryClient.removeQueries({ predicate: readsWrittenTable, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate: readsWrittenTable });
}
