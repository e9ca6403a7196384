import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SpeechRateSheet } from './speech-rate-sheet';
import type { SpeechPlayback } from './use-speech-playback';
import { useSetting } from '../../data/settings/settings-queries';
import { formatSpeechRate } from '../../domain/speech';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** The contents of the Reader's floating bar while `playback` is playing or paused. */
export function SpeechControls({ playback }: { playback: SpeechPlayback }): ReactElement {
  const styles = useStyles();
  const rateLabel = formatSpeechRate(useSetting('speechRate'));
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);
  const isPlaying = playback.status === 'playing';

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        <Touchable
          aria-label={`Speech rate, ${rateLabel}`}
          onPress={() => setIsRateSheetOpen(true)}
          style={styles.rateButton}
        >
          <AppText variant="reference" color="text" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {rateLabel}
          </AppText>
        </Touchable>
      </View>
      <IconButton icon={SkipBack} label="Previous verse" onPress={playback.skipToPreviousVerse} />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Resume'}
        color="onAccent"
        iconSize={18}
        isFilled
        onPress={isPlaying ? playback.pausePlayback : playback.resumePlayback}
        style={styles.playButton}
      />
      <IconButton
        icon={SkipForward}
        label="Next verse"
        disabled={!playback.hasNextVerse}
        onPress={playback.skipToNextVerse}
      />
      <View style={styles.trailing}>
        <IconButton icon={X} label="Stop listening" onPress={playback.stopPlayback} />
      </View>
      {isRateSheetOpen && <SpeechRateSheet backdrop="transparent" onClose={() => setIsRateSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  rateButton: {
    width: 58,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  playButton: { backgroundColor: colors.accent },
}));
