import { match } from 'ts-pattern';

import { MAX_UNRECOGNIZED_FILE_MEGABYTE_COUNT, type BackupRejection } from '../../domain/backup/backup-file';

export function describeRejection(rejection: BackupRejection, fileName: string): { title: string; message: string } {
  const { title, cause } = match(rejection)
    .with({ status: 'oversized' }, () => ({
      title: 'This file isn’t a backup',
      cause: `is over ${MAX_UNRECOGNIZED_FILE_MEGABYTE_COUNT} MB and doesn’t begin like a backup. Choose a file made with “Export backup”.`,
    }))
    .with({ status: 'empty' }, () => ({
      title: 'This file is empty',
      cause: 'has nothing in it. Download or copy it again.',
    }))
    .with({ status: 'foreign' }, () => ({
      title: 'This file isn’t a backup',
      cause: 'isn’t in this app’s backup format. Choose a file made with “Export backup”.',
    }))
    .with({ status: 'malformed' }, () => ({
      title: 'This backup can’t be read',
      cause: 'is incomplete, or was damaged by editing. Download or copy the original again.',
    }))
    .with({ status: 'newerVersion' }, () => ({
      title: 'Update the app first',
      cause: 'was made by a newer version of the app.',
    }))
    .with({ status: 'invalid' }, ({ path }) => ({
      title: 'This backup is damaged',
      cause: `has a missing, repeated or invalid value in “${path}”. Try another copy.`,
    }))
    .exhaustive();
  return { title, message: `“${fileName}” ${cause}\n\nNothing on this phone was changed.` };
}
