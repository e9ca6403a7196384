import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { RecordCountList } from './record-count-list';
import type { RestoreResult } from '../../data/backup/backup-store';
import { formatFailureMessage } from '../../domain/failure-message';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { DialogPanel } from '../../ui/dialog-panel';
import { useAnnouncement } from '../../ui/use-announcement';

interface RestoreReportProps {
  result: RestoreResult;
  onRetry: () => void;
  onClose: () => void;
}

export function RestoreReport({ result, onRetry, onClose }: RestoreReportProps): ReactElement {
  const { changeCounts, keyValueError } = result;
  const isPartial = keyValueError !== null;
  const title = isPartial ? 'Backup partly restored' : 'Backup restored';
  useAnnouncement(title);
  return (
    <DialogPanel
      title={title}
      buttons={
        <ButtonRow>
          <Button variant={isPartial ? 'neutral' : 'primary'} label="Done" onPress={onClose} />
          {isPartial && <Button label="Try again" onPress={onRetry} />}
        </ButtonRow>
      }
    >
      {isPartial && (
        <Banner
          isError
          icon={TriangleAlert}
          message={formatFailureMessage('Couldn’t restore your settings and unsaved drafts.', keyValueError)}
        />
      )}
      <AppText variant="secondary">
        {changeCounts.length === 0
          ? 'This phone already had everything that you saved in this backup.'
          : 'These were added or updated:'}
      </AppText>
      <RecordCountList counts={changeCounts} />
      {!isPartial && <AppText variant="secondary">The backup’s settings were applied.</AppText>}
    </DialogPanel>
  );
}
