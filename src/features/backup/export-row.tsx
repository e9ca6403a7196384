import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INITIAL_PROGRESS, type ProgressListener } from '../../data/backup/progress';
import { Icon } from '../../ui/icon';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';

interface ExportRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'disabled'> {
  isPending: boolean;
  onExport: (onProgress: ProgressListener) => void;
}

export function ExportRow({ isPending, onExport, ...rowProps }: ExportRowProps): ReactElement {
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  function startExport(): void {
    setProgress(INITIAL_PROGRESS);
    onExport(setProgress);
  }

  return (
    <View>
      <ListRow {...rowProps} trailing={<Icon icon={Share} color="textMuted" size={18} />} onPress={startExport} />
      {isPending && (
        <ProgressBar
          label="Preparing the file"
          value={progress.completedStepCount}
          maxValue={progress.stepCount}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 16, right: 16, bottom: 1 },
});
