import { screen } from '@testing-library/react-native';

import { resetWidgets, updateWidgets } from '../../src/features/widgets/widget-sync';
import { advanceTime, setAppState } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

it('writes 30 snapshots when the app opens', async () => {
  const { widgetStore } = await renderApp();

  expect(widgetStore.snapshots).toHaveLength(30);
});

it('writes the snapshots of the new date at midnight', async () => {
  const { widgetStore } = await renderApp({ now: '2027-01-09T23:59:30' });

  await advanceTime(30_000);

  expect(widgetStore.snapshots[0]?.date).toBe('2027-01-10');
});

it('restores reset snapshots on the next resume', async () => {
  const { widgetStore } = await renderApp();
  await resetWidgets(widgetStore);

  await setAppState('active');

  expect(widgetStore.snapshots[0]?.date).toBe('2027-01-09');
});

it('applies a reset after an update that is in progress', async () => {
  const { database, widgetStore } = await createTestServices();

  await Promise.all([updateWidgets(widgetStore, database, '2027-01-09'), resetWidgets(widgetStore)]);

  expect(widgetStore.snapshots).toEqual([]);
});

it('shows a message when the snapshots cannot be written', async () => {
  const { widgetStore } = await renderApp();
  jest.spyOn(widgetStore, 'writeSnapshots').mockRejectedValue(new Error('write failed'));

  await setAppState('active');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t update the widgets/);
});
