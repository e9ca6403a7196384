import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

interface ExportedBundle {
  bytecode: Buffer;
  /** Relative to the project directory, with no leading slash. */
  modulePaths: string[];
  assets: ExportedAsset[];
}

interface ExportedAsset {
  name: string;
  /** The file extension. */
  type: string;
  hash: string;
}

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
}

/** Reads the output of `expo export --source-maps --dump-assetmap`. */
export function readExportedBundle(outputDirectory: string, platform: PhonePlatform): ExportedBundle {
  const readText = (relativePath: string): string => readFileSync(path.join(outputDirectory, relativePath), 'utf8');

  const metadata: ExportMetadata = JSON.parse(readText('metadata.json'));
  const { bundle: bundlePath, assets: assetFiles } = metadata.fileMetadata[platform];
  const sourceMap: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));

  // The asset map covers both platforms. Each exported asset file is named by its hash.
  const assetMap: Record<string, ExportedAsset> = JSON.parse(readText('assetmap.json'));
  const assetHashes = assetFiles.map((assetFile) => path.basename(assetFile.path));

  return {
    bytecode: readFileSync(path.join(outputDirectory, bundlePath)),
    modulePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
    assets: Object.values(assetMap).filter((asset) => assetHashes.includes(asset.hash)),
  };
}

/** Returns the module paths of both platforms' bundles. */
export function listExportedModulePaths(outputDirectory: string): string[] {
  return PHONE_PLATFORMS.flatMap((platform) => readExportedBundle(outputDirectory, platform).modulePaths);
}
