import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { CardEditor } from './card-editor';
import { useStoredPassage } from '../../data/translations/use-stored-passage';
import { buildCardContent, MAX_CARD_TEXT_LENGTH } from '../../domain/study-card';
import { translationIdSchema } from '../../domain/translation-contract';
import { BUNDLED_TRANSLATION_ID, formatTranslationLabel } from '../../domain/verse';
import { verseIdListParameterSchema } from '../../domain/verse-id-schema';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useNavigateBack } from '../../ui/use-navigate-back';

const parametersSchema = z.object({
  verseIds: verseIdListParameterSchema,
  translationId: translationIdSchema.default(BUNDLED_TRANSLATION_ID),
});

export function StudyCardScreen(): ReactElement {
  const { data: parameters } = parametersSchema.safeParse(useLocalSearchParams());
  if (!parameters) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title="Study card" isModal />
      <StudyCard {...parameters} />
    </Screen>
  );
}

function StudyCard({ verseIds, translationId }: z.infer<typeof parametersSchema>): ReactElement | null {
  const { data: passage } = useStoredPassage(translationId, verseIds);
  if (!passage) return null;

  if (passage.verses.length === 0) {
    return (
      <UnavailableCard
        title="Nothing to put on a card"
        message={`The ${formatTranslationLabel(passage.translationId)} has no text for ${passage.reference}.`}
        backLabel="Choose another verse"
      />
    );
  }

  const content = buildCardContent(passage);
  if (content.body.text.length > MAX_CARD_TEXT_LENGTH) {
    return (
      <UnavailableCard
        title="Too long for one card"
        message={`The words of ${passage.reference} would be too small to read.`}
        backLabel="Choose fewer verses"
      />
    );
  }

  return <CardEditor content={content} />;
}

interface UnavailableCardProps {
  title: string;
  message: string;
  backLabel: string;
}

function UnavailableCard({ title, message, backLabel }: UnavailableCardProps): ReactElement {
  const navigateBack = useNavigateBack();
  return (
    <EmptyState icon={ImageOff} title={title} message={message}>
      <Button variant="secondary" label={backLabel} onPress={navigateBack} />
    </EmptyState>
  );
}
