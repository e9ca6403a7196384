import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { match } from 'ts-pattern';

import { FetchFailureBanner } from './fetch-failure-banner';
import { useUpdateSettings } from '../../data/settings/settings-queries';
import type { OnlineTranslations } from '../../data/translations/use-online-translations';
import { useSelectedTranslationId } from '../../data/translations/use-selected-translation-id';
import { BUNDLED_TRANSLATION_ID, formatTranslationLabel } from '../../domain/verse';
import { Banner } from '../../ui/banner';

interface OnlineTranslationsNoticeProps {
  onlineTranslations: OnlineTranslations;
}

/** Says why no online translation is listed, and offers the next step. */
export function OnlineTranslationsNotice({ onlineTranslations }: OnlineTranslationsNoticeProps): ReactElement | null {
  const selectedTranslationId = useSelectedTranslationId();
  const updateSettings = useUpdateSettings();
  return match(onlineTranslations)
    .with({ status: 'disabled' }, () => (
      <Banner
        icon={Languages}
        message="More translations are available online."
        action={{ label: 'Turn on', onPress: () => updateSettings({ onlineTranslations: true }) }}
      />
    ))
    .with({ status: 'offline' }, () => <Banner icon={CloudOff} message={formatOfflineMessage(selectedTranslationId)} />)
    .with({ status: 'downloading' }, () => <Banner icon={CloudDownload} message="Loading more translations…" />)
    .with({ status: 'failed' }, (failedFetch) => (
      <FetchFailureBanner failedFetch={failedFetch} resourceName="more translations" />
    ))
    .with({ status: 'loaded' }, () => null)
    .exhaustive();
}

function formatOfflineMessage(selectedTranslationId: string): string {
  if (selectedTranslationId === BUNDLED_TRANSLATION_ID) return 'You’re offline. Connect to see more translations.';
  const label = formatTranslationLabel(selectedTranslationId);
  return `You’re offline. The ${label} stays selected, and chapters you’ve opened in it are still here.`;
}
