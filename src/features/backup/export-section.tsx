import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ExportRow } from './export-row';
import { SectionFootnote } from './section-footnote';
import { useExportBackup, useExportNotes } from '../../data/backup/backup-queries';
import type { ProgressListener } from '../../data/backup/progress';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { ListGroup } from '../../ui/list-group';
import { SectionHeader } from '../../ui/section-header';
import { useShowToast } from '../../ui/toast';

export function ExportSection(): ReactElement {
  const backupExport = useExportBackup();
  const notesExport = useExportNotes();
  const startBackupExport = useExclusiveMutate(backupExport);
  const startNotesExport = useExclusiveMutate(notesExport);
  const showToast = useShowToast();
  const isExporting = backupExport.isPending || notesExport.isPending;

  function exportNotes(onProgress: ProgressListener): void {
    startNotesExport(onProgress, {
      onSuccess: ({ isEmpty }) => {
        if (isEmpty) showToast({ message: 'You have no notes, reflections or highlights to export yet.' });
      },
    });
  }

  return (
    <>
      <SectionHeader title="Export" />
      <ListGroup>
        <ExportRow
          icon={Archive}
          title="Export backup"
          subtitle="Everything, to restore later"
          disabled={isExporting}
          isPending={backupExport.isPending}
          onExport={startBackupExport}
        />
        <ExportRow
          icon={FileText}
          title="Export notes"
          subtitle="Markdown, to read anywhere"
          disabled={isExporting}
          isPending={notesExport.isPending}
          onExport={exportNotes}
        />
      </ListGroup>
      <SectionFootnote>
        Nothing leaves this phone unless you share it. Anyone who has an exported file can read it.
      </SectionFootnote>
    </>
  );
}
