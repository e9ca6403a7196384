import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { ensureDirectory, getArchiveDirectory, getTransferDirectory } from './storage-directories';
import type { FileService } from '../services/file-service';

function readFirstBytes(file: File, maxByteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

export const fileService: FileService = {
  async pickFile() {
    // The iOS picker already returns a copy (`asCopy: true`), so both platforms make exactly one.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'android' });
    const pickedAsset = assets?.[0];
    if (!pickedAsset) return null;

    const file = new File(ensureDirectory(getTransferDirectory()), 'picked-file');
    await new File(pickedAsset.uri).move(file, { overwrite: true });
    return {
      name: pickedAsset.name,
      byteCount: file.size,
      readText: async (maxByteCount = file.size) => new TextDecoder().decode(readFirstBytes(file, maxByteCount)),
    };
  },
  async deleteResidualFiles() {
    for (const directory of [getTransferDirectory(), getArchiveDirectory()]) {
      if (directory.exists) directory.delete();
    }
  },
};
