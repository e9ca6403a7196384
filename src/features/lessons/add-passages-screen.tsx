import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import { LessonFallback } from './lesson-fallback';
import { lessonParametersSchema } from './lesson-routes';
import { useDraft } from '../../data/drafts/use-draft';
import { useLesson, useLessonChange } from '../../data/lessons/lesson-queries';
import { appendPassages } from '../../data/lessons/passage-store';
import { useReferenceListPreview } from '../../data/lessons/reference-list-queries';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { formatCount, formatNumber } from '../../domain/count-format';
import { MAX_REFERENCE_LIST_LENGTH, parseReferenceList } from '../../domain/lessons/reference-list';
import { buildReferenceListDraftKey } from '../../domain/notes/draft-key';
import { formatRangeReference } from '../../domain/reference-format';
import { AppText } from '../../ui/app-text';
import { AppTextInput } from '../../ui/app-text-input';
import { Banner } from '../../ui/banner';
import { BottomBar } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { KeyboardSafeView } from '../../ui/keyboard-safe-view';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { createStylesHook } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { RADII } from '../../ui/tokens';
import { useNavigateBack } from '../../ui/use-navigate-back';

/** Long enough that a half-typed reference is seldom reported as unreadable. */
const PREVIEW_DEBOUNCE_MS = 600;

export function AddPassagesScreen(): ReactElement {
  const { lessonId } = lessonParametersSchema.parse(useLocalSearchParams());
  const { data: lesson, isPending } = useLesson(lessonId);
  return lesson ? <AddPassagesForm key={lessonId} lessonId={lessonId} /> : <LessonFallback isPending={isPending} />;
}

function AddPassagesForm({ lessonId }: { lessonId: string }): ReactElement {
  const styles = useStyles();
  const showToast = useShowToast();
  const navigateBack = useNavigateBack();
  const addition = useLessonChange(appendPassages);
  const addRanges = useExclusiveMutate(addition);
  const { text, setText } = useDraft(buildReferenceListDraftKey(lessonId), '');
  const isTooLong = text.length > MAX_REFERENCE_LIST_LENGTH;
  const [previewText, previewDebounce] = useDebounce(isTooLong ? '' : text, PREVIEW_DEBOUNCE_MS);
  const { data: listPreview } = useReferenceListPreview(previewText);

  /** Adds the readable parts. The unreadable ones stay in the field for correction. */
  function addPassages(): void {
    previewDebounce.flush();
    const { ranges, unreadableParts } = parseReferenceList(text);
    if (ranges.length === 0) return;
    addRanges(
      { lessonId, value: ranges },
      {
        onSuccess: (addedCount) => {
          showToast({ message: formatAdditionMessage(addedCount, ranges.length - addedCount) });
          setText(unreadableParts.map((part) => part.text).join('; '));
          if (unreadableParts.length === 0) navigateBack();
        },
      },
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Add passages" />
      <KeyboardSafeView>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <AppTextInput
            aria-label="References"
            placeholder="Matt 18:21-35; Gen 50:15-21"
            multiline
            autoFocus
            autoCorrect={false}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <AppText variant="caption">Separate references with a semicolon or a new line.</AppText>
          {isTooLong && (
            <Banner
              isError
              icon={CircleAlert}
              message={`That’s more than ${formatNumber(MAX_REFERENCE_LIST_LENGTH)} characters. Add the references in smaller groups.`}
            />
          )}
          {listPreview?.unreadableParts.map((part, index) => (
            <Banner key={index} isError icon={CircleAlert} message={`Couldn’t read “${part.text}”. ${part.reason}`} />
          ))}
          {listPreview?.previews.map(({ range, verses }, index) => (
            <Card key={index}>
              <AppText variant="reference">{formatRangeReference(range)}</AppText>
              <AppText variant="verse" numberOfLines={1}>
                {verses[0]?.text}
              </AppText>
            </Card>
          ))}
        </ScreenScrollView>
        <BottomBar>
          <Button
            label="Add to lesson"
            disabled={text.trim() === '' || isTooLong || addition.isPending}
            onPress={addPassages}
          />
        </BottomBar>
      </KeyboardSafeView>
    </Screen>
  );
}

function formatAdditionMessage(addedCount: number, duplicateCount: number): string {
  if (addedCount === 0) return 'Already in this lesson';
  const addedMessage = `Added ${formatCount(addedCount, 'passage')}`;
  return duplicateCount === 0 ? addedMessage : `${addedMessage} and skipped ${formatCount(duplicateCount, 'repeat')}`;
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: 12 },
  input: {
    minHeight: 104,
    maxHeight: 180,
    padding: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
