import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadIndicator } from './download-indicator';
import { TranslationSheet } from './translation-sheet';
import type { DisplayedChapter } from '../../data/translations/use-displayed-chapter';
import { useSelectedTranslationId } from '../../data/translations/use-selected-translation-id';
import { formatTranslationLabel } from '../../domain/verse';
import { Chip } from '../../ui/chip';

interface TranslationSelectorProps {
  displayedChapter: DisplayedChapter;
  /** Called after the choice is stored. */
  onSelect: (translationId: string) => void;
}

/** The pill that names the translation on screen, and the sheet that it opens. */
export function TranslationSelector({ displayedChapter, onSelect }: TranslationSelectorProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedTranslationId = useSelectedTranslationId();
  const label = formatTranslationLabel(displayedChapter.chapter?.translationId ?? selectedTranslationId);
  return (
    <View style={styles.selector}>
      <Chip label={label} aria-label={`Translation: ${label}`} onPress={() => setIsSheetOpen(true)} />
      {displayedChapter.isDownloading && (
        <DownloadIndicator label={`Loading the ${formatTranslationLabel(selectedTranslationId)}`} />
      )}
      {isSheetOpen && <TranslationSheet onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
