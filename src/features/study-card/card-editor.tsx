import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackgroundPicker } from './background-picker';
import { CardPreview } from './card-preview';
import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { CARD_SIZE, type CardContent } from '../../domain/study-card';
import { useServices } from '../../services/services-context';
import { BottomBar } from '../../ui/bottom-bar';
import { Button } from '../../ui/button';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { SectionHeader } from '../../ui/section-header';
import { ART_BACKGROUNDS } from '../../ui/tokens';

/** The card with its background choices and its Share button. */
export function CardEditor({ content }: { content: CardContent }): ReactElement {
  const { viewCapture, shareService } = useServices();
  const backgroundIndex = useSetting('cardBackground');
  const background = ART_BACKGROUNDS[backgroundIndex] ?? ART_BACKGROUNDS[0];
  const updateSettings = useUpdateSettings();
  const canvasRef = useRef<View>(null);

  const sharing = useMutation({
    mutationFn: async () => {
      if (!canvasRef.current) throw new Error('canvasRef must be attached before the card is shared');
      const dataUri = await viewCapture.capturePng(canvasRef.current, CARD_SIZE);
      await shareService.shareImage({ fileName: content.fileName, dataUri });
    },
    meta: { failureSummary: 'Couldn’t share the card.' },
  });
  const shareCard = useExclusiveMutate(sharing);

  return (
    <View style={styles.column}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <CardPreview content={content} background={background} canvasRef={canvasRef} />
        <SectionHeader title="Background" />
        <BackgroundPicker
          selectedIndex={backgroundIndex}
          onSelect={(cardBackground) => updateSettings({ cardBackground })}
        />
      </ScreenScrollView>
      <BottomBar>
        <Button icon={Share} label="Share" disabled={sharing.isPending} onPress={() => shareCard()} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  // The card is 540 pt wide on a 2x tablet. A wider column would enlarge and blur its preview.
  column: { flex: 1, width: '100%', maxWidth: 580, alignSelf: 'center' },
  content: { flexGrow: 1, paddingTop: 8, paddingBottom: 4 },
});
