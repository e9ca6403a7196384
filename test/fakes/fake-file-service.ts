import type { FileService, PickedFile } from '../../src/services/file-service';

export class FakeFileService implements FileService {
  /** The result of `pickFile`. Null is a cancellation. */
  pickedFile: PickedFile | null = null;
  residualFileDeletionCount = 0;

  setPickedText(name: string, text: string) {
    this.pickedFile = { name, byteCount: Buffer.byteLength(text), readText: async () => text };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async deleteResidualFiles() {
    this.residualFileDeletionCount++;
  }
}
