import type {
  SharedImage,
  SharedPdf,
  SharedTextFile,
  ShareOutcome,
  ShareService,
} from '../../src/services/share-service';

export class FakeShareService implements ShareService {
  /** The result of each share. An error rejects. */
  outcome: ShareOutcome | Error = 'completed';
  readonly texts: string[] = [];
  readonly images: SharedImage[] = [];
  readonly textFiles: SharedTextFile[] = [];
  readonly pdfs: SharedPdf[] = [];

  shareText(text: string) {
    return this.recordShare(this.texts, text);
  }

  shareImage(image: SharedImage) {
    return this.recordShare(this.images, image);
  }

  shareTextFile(file: SharedTextFile) {
    return this.recordShare(this.textFiles, file);
  }

  sharePdf(pdf: SharedPdf) {
    return this.recordShare(this.pdfs, pdf);
  }

  private async recordShare<Content>(records: Content[], content: Content) {
    if (typeof this.outcome !== 'string') throw this.outcome;
    records.push(content);
    return this.outcome;
  }
}
