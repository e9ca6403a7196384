import type { FileService, PickedFile } from '../../src/services/file-service';

export function createPickedFile(name: string, text: string): PickedFile {
  const bytes = Buffer.from(text);
  return { name, byteCount: bytes.length, readText: async (maxByteCount) => bytes.toString('utf8', 0, maxByteCount) };
}

export class FakeFileService implements FileService {
  /** The result of `pickFile`. Null is a cancellation. */
  pickedFile: PickedFile | null = null;
  residualFileDeletionCount = 0;

  setPickedText(name: string, text: string) {
    this.pickedFile = createPickedFile(name, text);
  }

  async pickFile() {
    return this.pickedFile;
  }

  async deleteResidualFiles() {
    this.residualFileDeletionCount++;
  }
}
