import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { match } from 'ts-pattern';

import type { FailedFetch } from '../../data/translations/fetch-result';
import { Banner } from '../../ui/banner';

interface FetchFailureBannerProps {
  failedFetch: FailedFetch;
  /** What failed to load, as it reads in a sentence: "the KJV". */
  resourceName: string;
  /** A second sentence that says what is shown instead. */
  fallbackMessage?: string;
  style?: StyleProp<ViewStyle>;
}

export function FetchFailureBanner({
  failedFetch: { failure, isRetrying, retry },
  resourceName,
  fallbackMessage,
  style,
}: FetchFailureBannerProps): ReactElement {
  if (isRetrying) return <Banner icon={CloudDownload} message={`Loading ${resourceName}…`} style={style} />;

  const failureMessage = match(failure)
    .with('network-error', 'timeout', 'http-error', 'invalid-response', () => `Couldn’t load ${resourceName}.`)
    .with('offline', () => `Couldn’t load ${resourceName} while offline.`)
    .with('not-configured', () => 'Online translations aren’t available in this version of the app.')
    .exhaustive();
  return (
    <Banner
      icon={CloudOff}
      message={fallbackMessage ? `${failureMessage} ${fallbackMessage}` : failureMessage}
      action={failure === 'not-configured' ? undefined : { label: 'Retry', onPress: retry }}
      style={style}
    />
  );
}
