import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings, writeSettings } from '../../src/data/settings/settings-store';
import { pressButton, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';

async function openTextSettings() {
  const services = await renderApp({ initialUrl: '/settings' });
  await pressButton(/^Text and appearance/);
  return services;
}

describe('overlay', () => {
  it('confines VoiceOver to a modal sheet', async () => {
    await openTextSettings();

    expect(screen.getByLabelText('Text and appearance')).toHaveProp('accessibilityViewIsModal', true);
  });

  it('closes on the escape gesture', async () => {
    await openTextSettings();

    await runAction(() => fireEvent(screen.getByLabelText('Text and appearance'), 'accessibilityEscape'));

    expect(screen.queryByLabelText('Text and appearance')).toBeNull();
  });
});

describe('slider', () => {
  it.each([
    { lineSpacing: 1.6, actionName: 'increment', expected: 1.7 },
    { lineSpacing: 1.6, actionName: 'decrement', expected: 1.5 },
    { lineSpacing: 2, actionName: 'increment', expected: 2 },
    { lineSpacing: 1.2, actionName: 'decrement', expected: 1.2 },
  ])('stores $expected on $actionName from $lineSpacing', async ({ lineSpacing, actionName, expected }) => {
    const { keyValueStore } = await openTextSettings();
    await runAction(() => writeSettings(keyValueStore, { lineSpacing }));
    const slider = screen.getByRole('adjustable', { name: 'Line spacing' });

    await runAction(() => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));

    expect(readSettings(keyValueStore).lineSpacing).toBe(expected);
  });
});
