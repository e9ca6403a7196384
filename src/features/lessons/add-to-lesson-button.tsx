import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AddToLessonSheet } from './add-to-lesson-sheet';
import { formatRangeReference } from '../../domain/reference-format';
import type { VerseRange } from '../../domain/verse-id';
import { IconButton } from '../../ui/icon-button';

interface AddToLessonButtonProps {
  ranges: readonly VerseRange[];
  style?: StyleProp<ViewStyle>;
}

export function AddToLessonButton({ ranges, style }: AddToLessonButtonProps): ReactElement {
  // The sheet keeps the ranges from the time of the press, because a list can recycle this row while it is open.
  const [pendingRanges, setPendingRanges] = useState<readonly VerseRange[] | null>(null);
  return (
    <>
      <IconButton
        icon={ListPlus}
        iconSize={20}
        color="textMuted"
        label={`Add ${ranges.map(formatRangeReference).join('; ')} to a lesson`}
        onPress={() => setPendingRanges(ranges)}
        style={style}
      />
      {pendingRanges && <AddToLessonSheet ranges={pendingRanges} onClose={() => setPendingRanges(null)} />}
    </>
  );
}
