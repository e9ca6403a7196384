import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy, sortBy, uniq } from 'es-toolkit/array';

import { splitParagraphs } from './split-paragraphs';
import { PROJECT_DIRECTORY } from '../paths';

/** One distinct license text, and the packages that it covers. */
export interface LibraryLicense {
  name: string;
  /** One for each distinct copyright notice. `packageNames` is comma-separated. */
  credits: { packageNames: string; copyright: string }[];
  paragraphs: string[];
}

interface PackageNotice {
  packageName: string;
  /** An SPDX expression. */
  licenseId: string;
  copyright: string;
  terms: string;
}

const EXPO_COPYRIGHT = 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)';
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** For packages that publish no copyright notice. Each is from the repository's license, or names the author. */
const FALLBACK_COPYRIGHTS: Record<string, string> = {
  '@expo/ui': EXPO_COPYRIGHT,
  '@react-native-community/slider': 'Copyright (c) 2019 callstack',
  '@react-native/assets-registry': META_COPYRIGHT,
  '@react-native/js-polyfills': META_COPYRIGHT,
  '@react-native/normalize-colors': META_COPYRIGHT,
  '@react-native/virtualized-lists': META_COPYRIGHT,
  'expo-router': EXPO_COPYRIGHT,
  'metro-runtime': META_COPYRIGHT,
  'react-native-mmkv': 'Copyright (c) 2024 Marc Rousavy',
  'react-native-nitro-modules': 'By Marc Rousavy',
  'standard-navigation': 'By Satyajit Sahoo',
  typedfastbitset: 'By Daniel Lemire',
};

/** Lucide has its own row among the notices of `listLicenseNotices`. */
const EXCLUDED_PACKAGE_DIRECTORY = 'node_modules/lucide-react-native';
/** Supplies the terms for an MIT package that publishes no license file. */
const MIT_LICENSE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/react/LICENSE');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)(\.md|\.txt)?$/i;
/** The first words of the MIT, ISC, BSD and Apache terms. A title and the copyright notice precede them. */
const TERMS_START_PATTERN = /Permission is hereby|Permission to use|Redistribution and use|Apache License/;
const TITLE_PATTERN = /^(The )?(MIT|ISC|Software) License.*$/m;

/** Reads the licenses of the packages that own `modulePaths`. The license with the most packages is first. */
export function listLibraryLicenses(modulePaths: readonly string[]): LibraryLicense[] {
  const packageDirectories = uniq(
    modulePaths.flatMap((modulePath) => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? []),
  );
  const notices = packageDirectories
    .filter((directory) => directory !== EXCLUDED_PACKAGE_DIRECTORY)
    .flatMap((directory) => readPackageNotices(path.join(PROJECT_DIRECTORY, directory)));

  const sortedNotices = sortBy(notices, ['packageName', 'copyright']);
  const noticeGroups = Object.entries(groupBy(sortedNotices, ({ terms }) => terms));
  return sortBy(noticeGroups, [([, group]) => -group.length]).map(([terms, group]) => ({
    name: `${findSimplestLicenseId(group)} License`,
    credits: listCredits(group),
    paragraphs: terms.split('\n'),
  }));
}

/** Prefers "MIT" to the "MIT AND OFL-1.1" of a font package. */
function findSimplestLicenseId(notices: readonly PackageNotice[]): string {
  return notices
    .map(({ licenseId }) => licenseId)
    .reduce((simplest, id) => (id.length < simplest.length ? id : simplest));
}

function listCredits(notices: readonly PackageNotice[]): LibraryLicense['credits'] {
  return Object.entries(groupBy(notices, ({ copyright }) => copyright)).map(([copyright, group]) => ({
    packageNames: uniq(group.map(({ packageName }) => packageName)).join(', '),
    copyright,
  }));
}

/** Returns one notice for each license file. A NOTICE file credits code that the package copied. */
function readPackageNotices(directory: string): PackageNotice[] {
  const { name: packageName, license: licenseId }: { name: string; license: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const licenseFiles = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => parseLicenseFile(path.join(directory, fileName)));

  if (licenseFiles.length === 0) {
    if (licenseId !== 'MIT')
      throw new Error(`${packageName} has no license file, so its license must be MIT, received ${licenseId}`);
    licenseFiles.push({ copyright: '', terms: parseLicenseFile(MIT_LICENSE_PATH).terms });
  }
  return licenseFiles.map(({ copyright: publishedCopyright, terms }) => {
    const copyright = publishedCopyright || FALLBACK_COPYRIGHTS[packageName];
    if (!copyright) throw new Error(`${packageName} has no copyright notice. Add it to FALLBACK_COPYRIGHTS.`);
    return { packageName, licenseId, copyright, terms };
  });
}

/** Each result has one paragraph a line, so texts that differ only in their line breaks are equal. */
function parseLicenseFile(filePath: string): Pick<PackageNotice, 'copyright' | 'terms'> {
  const text = readFileSync(filePath, 'utf8');
  const termsIndex = text.search(TERMS_START_PATTERN);
  if (termsIndex === -1) throw new Error(`${filePath} must match ${TERMS_START_PATTERN}. Review this license.`);
  return {
    copyright: splitParagraphs(text.slice(0, termsIndex).replace(TITLE_PATTERN, '')).join('\n'),
    terms: splitParagraphs(text.slice(termsIndex)).join('\n'),
  };
}
