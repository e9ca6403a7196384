export interface SharedImage {
  fileName: string;
  /** A PNG data URI from `ViewCapture`. */
  dataUri: string;
}

export interface SharedTextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface SharedPdf {
  fileName: string;
  html: string;
}

/** `completed` does not prove delivery: the system reports only that the user chose a target. */
export type ShareOutcome = 'completed' | 'cancelled';

/** Opens the system share sheet. Each `fileName` includes its extension. Cancellation resolves, and failure rejects. */
export interface ShareService {
  shareText(text: string): Promise<ShareOutcome>;
  shareImage(image: SharedImage): Promise<ShareOutcome>;
  shareTextFile(file: SharedTextFile): Promise<ShareOutcome>;
  sharePdf(pdf: SharedPdf): Promise<ShareOutcome>;
}
