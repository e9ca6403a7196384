import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUNDLED_TRANSLATION } from './bundled-translation';
import { OnlineTranslationsNotice } from './online-translations-notice';
import { TranslationBadge } from './translation-badge';
import { useUpdateSettings } from '../../data/settings/settings-queries';
import { useOnlineTranslations } from '../../data/translations/use-online-translations';
import { useSelectedTranslationId } from '../../data/translations/use-selected-translation-id';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface TranslationSheetProps {
  onSelect: (translationId: string) => void;
  onClose: () => void;
}

export function TranslationSheet({ onSelect, onClose }: TranslationSheetProps): ReactElement {
  const selectedTranslationId = useSelectedTranslationId();
  const onlineTranslations = useOnlineTranslations();
  const updateSettings = useUpdateSettings();
  const translations =
    onlineTranslations.status === 'loaded' ? [BUNDLED_TRANSLATION, ...onlineTranslations.data] : [BUNDLED_TRANSLATION];

  function selectTranslation(translationId: string): void {
    updateSettings({ translationId });
    onSelect(translationId);
    onClose();
  }

  return (
    <Sheet title="Translation" onClose={onClose}>
      <View role="radiogroup" aria-label="Translation" style={styles.options}>
        {translations.map(({ id, name }, index) => (
          <View key={id}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-label={name}
              aria-checked={id === selectedTranslationId}
              title={name}
              subtitle={id === BUNDLED_TRANSLATION.id ? 'Always on this phone' : 'Downloads as you read'}
              leading={<TranslationBadge translationId={id} />}
              trailing={id === selectedTranslationId ? <Icon icon={Check} color="accent" /> : null}
              isFlush
              style={styles.option}
              onPress={() => selectTranslation(id)}
            />
          </View>
        ))}
      </View>
      <OnlineTranslationsNotice onlineTranslations={onlineTranslations} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginBottom: 8 },
  option: { paddingVertical: 12 },
});
