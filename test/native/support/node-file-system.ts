// The subset of expo-file-system that src/native uses, on a real temporary directory.
// Like the native modules, `copy` and `move` reject an existing destination and `delete` rejects a missing path.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const ROOT_DIRECTORY = fs.mkdtempSync(path.join(os.tmpdir(), 'scripture-study-'));

beforeEach(() => {
  fs.mkdirSync(ROOT_DIRECTORY, { recursive: true });
});

afterEach(() => {
  fs.rmSync(ROOT_DIRECTORY, { recursive: true });
});

export function resolveTestPath(relativePath: string): string {
  return path.join(ROOT_DIRECTORY, relativePath);
}

/** Writes `content` and returns the file's URI. */
export function writeTestFile(relativePath: string, content: string | Uint8Array): string {
  const filePath = resolveTestPath(relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

export function readTestFile(relativePath: string): string {
  return fs.readFileSync(resolveTestPath(relativePath), 'utf8');
}

/** Returns the sorted paths of all files under `relativeDirectory`, relative to it. */
export function listTestFiles(relativeDirectory: string): string[] {
  const directory = resolveTestPath(relativeDirectory);
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((entry) => fs.statSync(path.join(directory, entry)).isFile())
    .sort();
}

class Entry {
  filePath: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.filePath = path.join(typeof base === 'string' ? fileURLToPath(base) : base.filePath, ...segments);
  }

  get uri(): string {
    return pathToFileURL(this.filePath).href;
  }

  get name(): string {
    return path.basename(this.filePath);
  }

  get exists(): boolean {
    return fs.existsSync(this.filePath);
  }

  delete(): void {
    fs.rmSync(this.filePath, { recursive: true });
  }
}

export const FileMode = { ReadOnly: 'r' };

export class File extends Entry {
  get size(): number {
    return fs.statSync(this.filePath).size;
  }

  get md5(): string {
    return createHash('md5').update(fs.readFileSync(this.filePath)).digest('hex');
  }

  open(mode: string): { readBytes(length: number): Uint8Array; close(): void } {
    const descriptor = fs.openSync(this.filePath, mode);
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  write(content: string, options?: { encoding: 'base64' }): void {
    fs.writeFileSync(this.filePath, content, options);
  }

  async copy(destination: File): Promise<void> {
    fs.copyFileSync(this.filePath, destination.filePath, fs.constants.COPYFILE_EXCL);
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    if (destination.exists && !options?.overwrite) throw new Error(`destination ${destination.uri} already exists`);
    fs.renameSync(this.filePath, destination.filePath);
    this.filePath = destination.filePath;
  }
}

export class Directory extends Entry {
  create(options?: { intermediates: boolean }): void {
    fs.mkdirSync(this.filePath, { recursive: options?.intermediates });
  }

  list(): Entry[] {
    return fs.readdirSync(this.filePath).map((name) => new Entry(this, name));
  }
}

const ROOT_URI = pathToFileURL(ROOT_DIRECTORY).href;

export const Paths = { document: new Directory(ROOT_URI, 'document'), cache: new Directory(ROOT_URI, 'cache') };
