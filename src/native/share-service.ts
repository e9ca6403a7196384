import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share, { type ShareOptions } from 'react-native-share';

import { ensureDirectory, getTransferDirectory } from './storage-directories';
import type { ShareOutcome, ShareService } from '../services/share-service';

/** In points. Only iOS reads this option. Android takes its margins from the document's `@page` rule. */
const PDF_MARGINS = { top: 54, right: 54, bottom: 54, left: 54 };

/** Path separators, and the characters that java.net.URI or a receiving file system rejects. */
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|^[\]]/g;

function getTransferFile(fileName: string): File {
  return new File(ensureDirectory(getTransferDirectory()), fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'completed' : 'cancelled';
}

// A shared file stays in the cache, because the receiving app can read it after the share sheet closes.
export const shareService: ShareService = {
  shareText: (text) => openShareSheet({ message: text }),
  async shareImage({ fileName, dataUri }) {
    // Given a data URI, react-native-share writes a copy that `deleteResidualFiles` would not find.
    const file = getTransferFile(fileName);
    file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
    return openShareSheet({ url: file.uri, type: 'image/png' });
  },
  async shareTextFile({ fileName, mimeType, content }) {
    const file = getTransferFile(fileName);
    file.write(content);
    return openShareSheet({ url: file.uri, type: mimeType });
  },
  async sharePdf({ fileName, html }) {
    const file = getTransferFile(fileName);
    const printResult = await printToFileAsync({ html, margins: PDF_MARGINS });
    await new File(printResult.uri).move(file, { overwrite: true });
    return openShareSheet({ url: file.uri, type: 'application/pdf' });
  },
};
