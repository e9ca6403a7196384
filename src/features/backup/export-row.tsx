import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

  const trailing = isPending ? (
    <ProgressBar
      label="Preparing the file"
      value={progress.completedStepCount}
      maxValue={progress.stepCount}
      style={styles.progress}
    />
  ) : (
    <Icon icon={Share} color="textMuted" size={18} />
  );
  return <ListRow {...rowProps} trailing={trailing} onPress={startExport} />;
}

const styles = StyleSheet.create({
  progress: { width: 56 },
});
