import type { ShareOutcome, ShareService } from '../../src/services/share-service';

async function downloadUrl(fileName: string, url: string): Promise<ShareOutcome> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
  return 'completed';
}

function downloadText(fileName: string, mimeType: string, content: string): Promise<ShareOutcome> {
  return downloadUrl(fileName, URL.createObjectURL(new Blob([content], { type: mimeType })));
}

/** Downloads what a phone would share. A page cannot write a PDF, so a PDF downloads as its printable HTML. */
export const browserShareService: ShareService = {
  shareText: (text) => downloadText('text.txt', 'text/plain', text),
  shareImage: ({ fileName, dataUri }) => downloadUrl(fileName, dataUri),
  shareTextFile: ({ fileName, mimeType, content }) => downloadText(fileName, mimeType, content),
  sharePdf: ({ fileName, html }) => downloadText(fileName.replace(/\.pdf$/, '.html'), 'text/html', html),
};
