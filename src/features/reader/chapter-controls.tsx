import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReplaceChapter } from './use-replace-chapter';
import {
  formatShortChapterReference,
  getNextChapter,
  getPreviousChapter,
} from '../../domain/reader/chapter-navigation';
import { formatChapterReference } from '../../domain/reference-format';
import type { ChapterLocation } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface ChapterControlsProps {
  location: ChapterLocation;
  onListenPress: () => void;
}

/** The toolbar's content while speech is idle. */
export function ChapterControls({ location, onListenPress }: ChapterControlsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <AdjacentChapterButton direction="previous" location={getPreviousChapter(location)} />
      <Button label="Listen" icon={isLargeText ? undefined : Play} isIconFilled isCompact onPress={onListenPress} />
      <AdjacentChapterButton direction="next" location={getNextChapter(location)} />
    </>
  );
}

const MAX_BOOK_NAME_LENGTH = 5;

const DIRECTIONS = {
  previous: { label: 'Previous chapter', icon: ChevronLeft, flexDirection: 'row' },
  next: { label: 'Next chapter', icon: ChevronRight, flexDirection: 'row-reverse' },
} as const;

interface AdjacentChapterButtonProps {
  direction: keyof typeof DIRECTIONS;
  /** Null at either end of the Bible, where the button leaves an empty space. */
  location: ChapterLocation | null;
}

function AdjacentChapterButton({ direction, location }: AdjacentChapterButtonProps): ReactElement {
  const replaceChapter = useReplaceChapter();
  if (!location) return <View style={styles.button} />;
  const { label, icon, flexDirection } = DIRECTIONS[direction];
  return (
    <Touchable
      aria-label={`${label}, ${formatChapterReference(location)}`}
      onPress={() => replaceChapter(location)}
      style={[styles.button, { flexDirection }]}
    >
      <Icon icon={icon} color="textMuted" />
      <AppText
        variant="control"
        color="textMuted"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {formatShortChapterReference(location, MAX_BOOK_NAME_LENGTH)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
