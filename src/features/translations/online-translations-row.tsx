import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { SwitchRow } from '../../ui/switch-row';

export function OnlineTranslationsRow(): ReactElement {
  const isEnabled = useSetting('onlineTranslations');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon={Languages}
      title="Online translations"
      subtitle="Uses your connection"
      isOn={isEnabled}
      onToggle={(onlineTranslations) => updateSettings({ onlineTranslations })}
    />
  );
}
