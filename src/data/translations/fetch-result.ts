import type { NetworkMonitor } from '../../services/network-monitor';
import { TranslationSourceError, type TranslationFailure } from '../../services/translation-source';

export type FetchFailure = TranslationFailure | 'offline';

export type FetchResult<Data> = { status: 'loaded'; data: Data } | { status: 'failed'; failure: FetchFailure };

export interface FailedFetch {
  status: 'failed';
  failure: FetchFailure;
  isRetrying: boolean;
  retry: () => void;
}

/**
 * The options of a query whose data is a `FetchResult`. A failure is data that never becomes stale and is never
 * evicted, so no mount, focus or reconnect repeats the request. Only `refetch` does.
 */
export const MANUAL_RETRY_QUERY_OPTIONS = { staleTime: Infinity, gcTime: Infinity, retry: false } as const;

/** Calls `sendRequest` once, unless the device is offline. Rejects only with an unexpected error. */
export async function executeRequest<Data>(
  networkMonitor: NetworkMonitor,
  sendRequest: () => Promise<Data>,
): Promise<FetchResult<Data>> {
  if (!networkMonitor.isOnline()) return { status: 'failed', failure: 'offline' };
  try {
    return { status: 'loaded', data: await sendRequest() };
  } catch (error) {
    if (error instanceof TranslationSourceError) return { status: 'failed', failure: error.failure };
    throw error;
  }
}
