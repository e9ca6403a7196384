import { listLibraryLicenses } from '../../scripts/licenses/library-licenses';

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

it('stores one text for packages with the same terms', () => {
  const licenses = listLibraryLicenses([
    'node_modules/react/index.js',
    'node_modules/@shopify/flash-list/dist/index.js',
  ]);

  expect(licenses).toMatchObject([
    {
      name: 'MIT License',
      credits: [
        { packageNames: '@shopify/flash-list', copyright: 'Copyright 2022-present, Shopify Inc.' },
        { packageNames: 'react', copyright: META_COPYRIGHT },
      ],
    },
  ]);
});

it('joins the packages that have the same copyright notice', () => {
  const [license] = listLibraryLicenses(['node_modules/scheduler/index.js', 'node_modules/react/index.js']);

  expect(license.credits).toEqual([{ packageNames: 'react, scheduler', copyright: META_COPYRIGHT }]);
});

it('reads the license of a nested package from its own directory', () => {
  const licenses = listLibraryLicenses(['node_modules/react-native-reanimated/node_modules/semver/index.js']);

  expect(licenses).toMatchObject([{ name: 'ISC License', credits: [{ packageNames: 'semver' }] }]);
});

it('gives the MIT terms to an MIT package that has no license file', () => {
  const [license] = listLibraryLicenses(['node_modules/expo-router/build/index.js']);

  expect(license.paragraphs[0]).toMatch(/^Permission is hereby granted, free of charge/);
});

it('ignores the modules of the app', () => {
  expect(listLibraryLicenses(['index.ts', 'src/app-root.tsx'])).toEqual([]);
});

it('rejects a license whose terms it does not recognize', () => {
  expect(() => listLibraryLicenses(['node_modules/axe-core/axe.js'])).toThrow(/axe-core.LICENSE must match/);
});
