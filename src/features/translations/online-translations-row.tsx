import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { SwitchRow } from '../../ui/switch-row';

export function OnlineTranslationsRow(): ReactElement {
  const isEnabled = useSetting('onlineTranslations');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon={Globe}
      title="Online translations"
      subtitle="Downloads the chapters you open"
      isOn={isEnabled}
      onToggle={(onlineTranslations) => updateSettings({ onlineTranslations })}
    />
  );
}
