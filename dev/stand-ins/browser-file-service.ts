import { deleteArchivedUserDatabases } from './browser-sqlite-driver';
import type { FileService, PickedFile } from '../../src/services/file-service';

function convertFile(file: File): PickedFile {
  return { name: file.name, byteCount: file.size, readText: (maxByteCount) => file.slice(0, maxByteCount).text() };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? convertFile(file) : null);
    });
    input.click();
  });
}

export const browserFileService: FileService = { pickFile, deleteResidualFiles: deleteArchivedUserDatabases };
