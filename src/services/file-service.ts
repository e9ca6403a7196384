export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file, or its first `maxByteCount` bytes, as UTF-8 without a leading byte-order mark. */
  readText(maxByteCount?: number): Promise<string>;
}

export interface FileService {
  /** Opens the system file picker for any file type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the temporary copies that sharing, printing and picking leave, and any archived user database. */
  deleteResidualFiles(): Promise<void>;
}
