import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useState, type ReactElement } from 'react';

import { SpeechSampleSheet } from './speech-sample-sheet';
import { useSetting } from '../../data/settings/settings-queries';
import { formatSpeechRate } from '../../domain/speech';
import { ListRow } from '../../ui/list-row';

/** The Settings row for the default speech rate. */
export function SpeechRateRow(): ReactElement {
  const rate = useSetting('speechRate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={AudioLines}
        title="Speech rate"
        value={formatSpeechRate(rate)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SpeechSampleSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
