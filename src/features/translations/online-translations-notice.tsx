import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { match } from 'ts-pattern';

import { FetchFailureBanner } from './fetch-failure-banner';
import { useUpdateSettings } from '../../data/settings/settings-queries';
import type { OnlineTranslations } from '../../data/translations/use-online-translations';
import { Banner } from '../../ui/banner';

interface OnlineTranslationsNoticeProps {
  onlineTranslations: OnlineTranslations;
}

/** Says why no online translation is listed, and offers the next step. */
export function OnlineTranslationsNotice({ onlineTranslations }: OnlineTranslationsNoticeProps): ReactElement | null {
  const updateSettings = useUpdateSettings();
  return match(onlineTranslations)
    .with({ status: 'disabled' }, () => (
      <Banner
        icon={Languages}
        message="More translations are available online."
        action={{ label: 'Turn on', onPress: () => updateSettings({ onlineTranslations: true }) }}
      />
    ))
    .with({ status: 'offline' }, () => (
      <Banner icon={CloudOff} message="You’re offline. Connect to see more translations." />
    ))
    .with({ status: 'downloading' }, () => <Banner icon={CloudDownload} message="Loading more translations…" />)
    .with({ status: 'failed' }, (failedFetch) => (
      <FetchFailureBanner failedFetch={failedFetch} resourceName="more translations" />
    ))
    .with({ status: 'loaded' }, () => null)
    .exhaustive();
}
