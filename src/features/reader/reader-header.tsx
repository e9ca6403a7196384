import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChapterPickerSheet } from './chapter-picker-sheet';
import { TextSettingsControls } from './text-settings/text-settings-controls';
import type { DisplayedChapter } from '../../data/translations/use-displayed-chapter';
import { formatShortChapterReference } from '../../domain/reader/chapter-navigation';
import { formatChapterReference } from '../../domain/reference-format';
import type { ChapterLocation } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { Chip } from '../../ui/chip';
import { ScreenHeader } from '../../ui/screen-header';
import { Sheet } from '../../ui/sheet';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNarrowLayout } from '../../ui/use-narrow-layout';
import { TranslationSelector } from '../translations';

interface ReaderHeaderProps {
  location: ChapterLocation;
  displayedChapter: DisplayedChapter;
  onSheetOpen: () => void;
  onTranslationSelect: (translationId: string) => void;
}

type SheetName = 'chapter-picker' | 'text-settings';

/** In a narrower header, a long book name pushes the chapter number out of its chip. */
const FULL_REFERENCE_MIN_WIDTH = 370;
const NARROW_BOOK_NAME_LENGTH = 7;

export const ReaderHeader = memo(function ReaderHeader({
  location,
  displayedChapter,
  onSheetOpen,
  onTranslationSelect,
}: ReaderHeaderProps): ReactElement {
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const { isNarrow, onLayout } = useNarrowLayout(FULL_REFERENCE_MIN_WIDTH);
  const isLargeText = useIsLargeText();
  const reference = formatChapterReference(location);

  function openSheet(sheetName: SheetName): void {
    onSheetOpen();
    setOpenSheetName(sheetName);
  }

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  return (
    <View onLayout={onLayout}>
      <ScreenHeader
        trailing={
          <Touchable aria-label="Text settings" onPress={() => openSheet('text-settings')} style={styles.textButton}>
            <AppText variant="serifRow" maxFontSizeMultiplier={1.3}>
              Aa
            </AppText>
          </Touchable>
        }
      >
        <Chip
          label={isNarrow ? formatShortChapterReference(location, NARROW_BOOK_NAME_LENGTH) : reference}
          labelVariant={isLargeText ? 'reference' : 'button'}
          aria-label={`${reference}, choose a chapter`}
          trailingIcon={isLargeText ? undefined : ChevronDown}
          onPress={() => openSheet('chapter-picker')}
        />
        <TranslationSelector displayedChapter={displayedChapter} onSelect={onTranslationSelect} />
        {openSheetName === 'chapter-picker' && <ChapterPickerSheet currentLocation={location} onClose={closeSheet} />}
        {openSheetName === 'text-settings' && (
          <Sheet title="Text" backdrop="transparent" onClose={closeSheet}>
            <TextSettingsControls />
          </Sheet>
        )}
      </ScreenHeader>
    </View>
  );
});

const styles = StyleSheet.create({
  textButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
