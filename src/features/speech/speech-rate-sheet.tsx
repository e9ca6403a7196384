import Rabbit from 'lucide-react-native/icons/rabbit';
import Turtle from 'lucide-react-native/icons/turtle';
import type { PropsWithChildren, ReactElement } from 'react';

import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { SPEECH_RATE_RANGE } from '../../domain/settings';
import { formatSpeechRate } from '../../domain/speech';
import { Icon } from '../../ui/icon';
import type { Backdrop } from '../../ui/overlay';
import { Sheet } from '../../ui/sheet';
import { SliderField } from '../../ui/slider-field';

interface SpeechRateSheetProps extends PropsWithChildren {
  backdrop?: Backdrop;
  onClose: () => void;
}

/** Edits the stored speech rate. `children` follow the slider. */
export function SpeechRateSheet({ backdrop, onClose, children }: SpeechRateSheetProps): ReactElement {
  const rate = useSetting('speechRate');
  const updateSettings = useUpdateSettings();
  return (
    <Sheet title="Speech rate" backdrop={backdrop} onClose={onClose}>
      <SliderField
        label="Speed"
        value={rate}
        valueText={formatSpeechRate(rate)}
        range={SPEECH_RATE_RANGE}
        onValueChange={(speechRate) => updateSettings({ speechRate })}
        minimumIcon={<Icon icon={Turtle} size={22} />}
        maximumIcon={<Icon icon={Rabbit} size={22} />}
      />
      {children}
    </Sheet>
  );
}
