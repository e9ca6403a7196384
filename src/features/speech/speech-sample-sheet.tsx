import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SpeechRateSheet } from './speech-rate-sheet';
import { useSpeechPlayback } from './use-speech-playback';
import { useVerses } from '../../data/verses/verse-queries';
import { Button } from '../../ui/button';

/** Psalm 119:105 */
const SAMPLE_VERSE_ID = 19_119_105;

/** The rate sheet with a spoken sample, which stops when the sheet unmounts. */
export function SpeechSampleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { data: sampleVerses = [] } = useVerses([SAMPLE_VERSE_ID]);
  const { status, playFromVerse, stopPlayback } = useSpeechPlayback(sampleVerses);
  const isPlaying = status === 'playing';
  return (
    <SpeechRateSheet onClose={onClose}>
      <Button
        variant="secondary"
        icon={isPlaying ? CircleStop : CirclePlay}
        label={isPlaying ? 'Stop the sample' : 'Play a sample'}
        onPress={isPlaying ? stopPlayback : () => playFromVerse(SAMPLE_VERSE_ID)}
        style={styles.sampleButton}
      />
    </SpeechRateSheet>
  );
}

const styles = StyleSheet.create({
  sampleButton: { marginTop: 16 },
});
