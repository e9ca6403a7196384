import { screen } from '@testing-library/react-native';

import { readSettings, writeSettings } from '../../src/data/settings/settings-store';
import { pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

it.each([
  ['switch', 'Daily reminder'],
  ['button', 'Speech rate'],
  ['switch', 'Online translations'],
])('has the %s "%s"', async (role, name) => {
  await renderApp({ initialUrl: '/settings' });

  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});

it('shows the default for an invalid setting, and keeps the valid ones', async () => {
  const services = await createTestServices();
  writeSettings(services.keyValueStore, { fontSize: 400, speechRate: 1.5 });

  await renderApp({ initialUrl: '/settings', services });

  expect(screen.getByText('19 pt')).toBeOnTheScreen();
  expect(screen.getByText('1.5×')).toBeOnTheScreen();
});

it('stores a reader default from the text sheet', async () => {
  const { keyValueStore } = await renderApp({ initialUrl: '/settings' });
  await pressButton('Text and appearance');

  await pressByRole('radio', 'Dark');

  expect(readSettings(keyValueStore).appearance).toBe('dark');
});

it.each([
  ['Back up and restore', '/backup'],
  ['About and sources', '/about'],
])('opens "%s"', async (title, expectedPath) => {
  await renderApp({ initialUrl: '/settings' });

  await pressButton(title);

  expect(screen).toHavePathname(expectedPath);
});

it('credits every source on About', async () => {
  const sourceNames = [
    'American Standard Version',
    'King James Version',
    'World English Bible',
    'Treasury of Scripture Knowledge',
    'Nave’s Topical Bible',
    'SCOWL word lists',
    'Literata',
    'Inter',
    'Lucide',
  ];

  await renderApp({ initialUrl: '/about' });

  expect(sourceNames.filter((name) => screen.queryByText(name) === null)).toEqual([]);
});

it.each([
  ['Literata', /^SIL OPEN FONT LICENSE Version 1\.1/],
  ['Inter', /^SIL OPEN FONT LICENSE Version 1\.1/],
  ['Lucide', /^Permission to use, copy, modify, and\/or distribute this software/],
  ['SCOWL word lists', /^Permission to use, copy, modify, distribute and sell these word lists/],
  ['Cross references', /creativecommons\.org\/licenses\/by-sa\/3\.0/],
  ['MIT License', /^Permission is hereby granted, free of charge/],
  ['Apache-2.0 License', /^Apache License Version 2\.0/],
])('shows the license of %s', async (sourceName, expectedText) => {
  await renderApp({ initialUrl: '/about' });
  await pressButton('Licenses');

  await pressButton(sourceName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the copyright notice of a library under its license', async () => {
  await renderApp({ initialUrl: '/licenses' });

  await pressButton('MIT License');

  expect(screen.getByText('Copyright 2022-present, Shopify Inc.')).toBeOnTheScreen();
});
