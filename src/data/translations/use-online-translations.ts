import { useQuery } from '@tanstack/react-query';
import { match } from 'ts-pattern';

import { executeRequest, MANUAL_RETRY_QUERY_OPTIONS, type FailedFetch } from './fetch-result';
import type { Translation } from '../../domain/translation-contract';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { useSetting } from '../settings/settings-queries';

export type OnlineTranslations =
  | { status: 'disabled' }
  | { status: 'offline' }
  | { status: 'downloading' }
  | FailedFetch
  | { status: 'loaded'; data: Translation[] };

/** Returns the server's translations, which are on offer only while the setting is on and the device is online. */
export function useOnlineTranslations(): OnlineTranslations {
  const { networkMonitor, translationSource } = useServices();
  const isEnabled = useSetting('onlineTranslations');
  const isOnline = useIsOnline();
  const { data, isFetching, refetch } = useQuery({
    ...MANUAL_RETRY_QUERY_OPTIONS,
    queryKey: ['translations', 'list'],
    queryFn: () => executeRequest(networkMonitor, () => translationSource.listTranslations()),
    enabled: isEnabled && isOnline,
  });

  function retryRequest(): void {
    void refetch({ cancelRefetch: false });
  }

  if (!isEnabled) return { status: 'disabled' };
  if (!isOnline) return { status: 'offline' };
  return match(data)
    .returnType<OnlineTranslations>()
    .with(undefined, () => ({ status: 'downloading' }))
    .with({ status: 'failed' }, (result) => ({ ...result, isRetrying: isFetching, retry: retryRequest }))
    .with({ status: 'loaded' }, (result) => result)
    .exhaustive();
}
