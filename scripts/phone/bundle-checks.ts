import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { once } from 'es-toolkit/function';

import { listCaptures, type Check } from './check';
import { readExportedBundle, type PhonePlatform } from './exported-bundle';
import { FONTS } from '../../src/ui/tokens';
import { BIBLE_DATABASE_PATH, PROJECT_DIRECTORY } from '../paths';

const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function readAppSource(): string {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(sourceDirectory, filePath), 'utf8'))
    .join('\n');
}

/** Includes the icon that an alias such as `triangle-alert` re-exports. */
function listImportedIcons(appSource: string): string[] {
  const iconDirectory = path.join(PROJECT_DIRECTORY, 'node_modules/lucide-react-native/dist/esm/icons');
  return listCaptures(appSource, /'lucide-react-native\/icons\/([\w-]+)'/g).flatMap((icon) => {
    const iconSource = readFileSync(path.join(iconDirectory, `${icon}.mjs`), 'utf8');
    return [icon, ...listCaptures(iconSource, /from '\.\/([\w-]+)\.mjs'/g)];
  });
}

export function createBundleChecks(outputDirectory: string, platform: PhonePlatform): Check[] {
  const getBundle = once(() => readExportedBundle(outputDirectory, platform));
  const appSource = readAppSource();

  return [
    {
      title: `${platform}: the bundle is Hermes bytecode`,
      assertCondition: () => assert.equal(getBundle().bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER),
    },
    {
      title: `${platform}: the bundle is under 7 MB`,
      assertCondition() {
        const byteCount = getBundle().bytecode.length;
        console.log(`${platform} bundle size: ${byteCount} bytes`);
        assert.ok(
          byteCount < MAX_BUNDLE_BYTE_COUNT,
          `size must be under ${MAX_BUNDLE_BYTE_COUNT}, received ${byteCount}`,
        );
      },
    },
    {
      title: `${platform}: the bundle holds only its own platform's widget store`,
      assertCondition() {
        const storePaths = getBundle().modulePaths.filter((modulePath) =>
          modulePath.startsWith('src/native/widgets/widget-store'),
        );
        assert.deepEqual(storePaths, [`src/native/widgets/widget-store.${platform}.ts`]);
      },
    },
    {
      title: `${platform}: the bundle holds no module from dev/, test/, scripts/ or server/`,
      assertCondition() {
        const forbiddenPaths = getBundle().modulePaths.filter((modulePath) =>
          /^(dev|test|scripts|server)\//.test(modulePath),
        );
        assert.deepEqual(forbiddenPaths, []);
      },
    },
    {
      title: `${platform}: the bundle holds only the icons that src/ imports`,
      assertCondition() {
        const importedIcons = listImportedIcons(appSource);
        const bundledIcons = listCaptures(
          getBundle().modulePaths.join('\n'),
          /lucide-react-native\/.*\/icons\/([\w-]+)\./g,
        );
        assert.deepEqual(
          bundledIcons.filter((icon) => !importedIcons.includes(icon)),
          [],
        );
      },
    },
    {
      title: `${platform}: the assets hold only the fonts in use`,
      assertCondition() {
        const usedTokens = listCaptures(appSource, /\bFONTS\.(\w+)/g);
        const usedFontNames = Object.entries(FONTS)
          .filter(([token]) => usedTokens.includes(token))
          .map(([, fontName]) => fontName);
        const bundledFontNames = getBundle()
          .assets.filter((asset) => ['ttf', 'otf'].includes(asset.type))
          .map((asset) => asset.name);
        assert.deepEqual(bundledFontNames.sort(), usedFontNames.sort());
      },
    },
    {
      title: `${platform}: the assets hold the Bible file, with its MD5 as the asset hash`,
      assertCondition() {
        const expectedHash = createHash('md5').update(readFileSync(BIBLE_DATABASE_PATH)).digest('hex');
        assert.equal(getBundle().assets.find((asset) => asset.type === 'db')?.hash, expectedHash);
      },
    },
  ];
}
