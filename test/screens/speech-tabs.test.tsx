import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressTab, runAction } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';

describe('Journal', () => {
  it('speaks the daily verse', async () => {
    const { speechEngine } = await renderApp({ initialUrl: '/journal' });

    await pressButton('Listen');

    expect(speechEngine.activeUtterance?.text).toMatch(/^Thou wilt keep him in perfect peace/);
  });

  it('continues when the verse is saved', async () => {
    const { speechEngine } = await renderApp({ initialUrl: '/journal' });
    await pressButton('Listen');

    await pressButton('Save verse');

    expect(speechEngine.activeUtterance).toBe(speechEngine.utterances[0]);
  });

  it.each([
    ['the user stops', () => pressButton('Stop listening')],
    ['the tab changes', () => pressTab('Library')],
    ['the daily verse changes at midnight', () => advanceTime(60_000)],
  ])('releases the engine and the wake lock when %s', async (_description, interruptPlayback) => {
    const { speechEngine, wakeLock } = await renderApp({ initialUrl: '/journal', now: '2027-01-09T23:59:00' });
    await pressButton('Listen');

    await interruptPlayback();

    expect(speechEngine.activeUtterance).toBeNull();
    expect(wakeLock.heldLockCount).toBe(0);
  });

  it('shows a message when the device has no voice', async () => {
    const { speechEngine } = await renderApp({ initialUrl: '/journal' });
    speechEngine.isVoiceInstalled = false;

    await pressButton('Listen');

    expect(screen.getByRole('alert')).toHaveTextContent('Speech unavailable on this device');
  });
});

describe('Settings', () => {
  async function openRateSheet() {
    const services = await renderApp({ initialUrl: '/settings' });
    await pressButton(/Speech rate/);
    return services;
  }

  async function selectRate(rate: number) {
    await runAction(() => fireEvent(screen.getByLabelText('Speed'), 'valueChange', rate));
    await advanceTime(300);
  }

  it.each([0.5, 2])('speaks the sample at rate %d', async (rate) => {
    const { speechEngine } = await openRateSheet();
    await selectRate(rate);

    await pressButton('Play a sample');

    expect(speechEngine.activeUtterance).toMatchObject({ text: expect.stringMatching(/^Thy word is a lamp/), rate });
  });

  it.each(['Stop the sample', 'Close'])('stops the sample on "%s"', async (buttonName) => {
    const { speechEngine } = await openRateSheet();
    await pressButton('Play a sample');

    await pressButton(buttonName);

    expect(speechEngine.activeUtterance).toBeNull();
  });

  it('shows the selected rate in the row', async () => {
    await openRateSheet();

    await selectRate(1.5);
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /Speech rate/ })).toHaveTextContent(/1\.5×/);
  });

  it('applies the rate to the daily verse after a restart', async () => {
    const services = await openRateSheet();
    await selectRate(0.8);
    await restartApp(services, { initialUrl: '/journal' });

    await pressButton('Listen');

    expect(services.speechEngine.activeUtterance?.rate).toBe(0.8);
  });
});
