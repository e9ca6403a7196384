import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressButton, pressByRole, runAction, setAppState } from '../support/interactions';
import { renderApp } from '../support/render-app';
import type { TestServices } from '../support/test-services';
import { createOnlineServices, selectTranslation } from '../support/translation-fixtures';

const JOHN_1_URL = '/read/43/1';
const JOHN_1_1_TEXT = 'In the beginning was the Word, and the Word was with God, and the Word was God.';
const JOHN_1_2_TEXT = 'The same was in the beginning with God.';
/** This chapter has two verses. */
const PSALM_117_URL = '/read/19/117';

async function startPlayback(initialUrl = JOHN_1_URL, services?: TestServices) {
  const appServices = await renderApp({ initialUrl, services });
  await pressButton('Listen');
  return appServices;
}

function getMarkedVerse() {
  return screen.queryByRole('button', { name: /being read aloud/ });
}

describe('playback', () => {
  it('starts at the verse in view', async () => {
    const { speechEngine } = await startPlayback('/read/43/11?verse=35');

    expect(speechEngine.activeUtterance?.text).toBe('Jesus wept.');
  });

  it('speaks one verse at a time', async () => {
    const { speechEngine } = await startPlayback();

    await runAction(() => speechEngine.finishUtterance());

    expect(speechEngine.utterances.map(({ text }) => text)).toEqual([JOHN_1_1_TEXT, JOHN_1_2_TEXT]);
  });

  it('marks the current verse', async () => {
    const { speechEngine } = await startPlayback();

    await runAction(() => speechEngine.finishUtterance());

    expect(getMarkedVerse()).toHaveTextContent(JOHN_1_2_TEXT);
  });

  it('skips an omitted verse', async () => {
    const { speechEngine } = await startPlayback('/read/43/5?verse=3');

    await runAction(() => speechEngine.finishUtterance());

    expect(speechEngine.activeUtterance?.text).toMatch(/^And a certain man was there/);
  });

  it('ends after the last verse', async () => {
    const { speechEngine } = await startPlayback(PSALM_117_URL);

    await runAction(() => speechEngine.finishUtterance());
    await runAction(() => speechEngine.finishUtterance());

    expect(screen.getByRole('button', { name: 'Listen' })).toBeOnTheScreen();
  });

  it('continues while a verse is highlighted', async () => {
    const { speechEngine } = await startPlayback();

    await pressButton(/^Verse 2:/);
    await pressByRole('radio', /Green/i);

    expect(speechEngine.activeUtterance).toBe(speechEngine.utterances[0]);
  });
});

describe('controls', () => {
  it('speaks the next verse on Next', async () => {
    const { speechEngine } = await startPlayback();

    await pressButton('Next verse');

    expect(speechEngine.activeUtterance?.text).toBe(JOHN_1_2_TEXT);
  });

  it('disables Next on the last verse', async () => {
    await startPlayback(PSALM_117_URL);

    await pressButton('Next verse');

    expect(screen.getByRole('button', { name: 'Next verse' })).toBeDisabled();
  });

  it('speaks the previous verse on Previous', async () => {
    const { speechEngine } = await startPlayback();
    await pressButton('Next verse');

    await pressButton('Previous verse');

    expect(speechEngine.activeUtterance?.text).toBe(JOHN_1_1_TEXT);
  });

  it('restarts the first verse on Previous', async () => {
    const { speechEngine } = await startPlayback();

    await pressButton('Previous verse');

    expect(speechEngine.utterances.map(({ text }) => text)).toEqual([JOHN_1_1_TEXT, JOHN_1_1_TEXT]);
  });

  it('resumes at the paused verse', async () => {
    const { speechEngine } = await startPlayback();
    await pressButton('Next verse');
    await pressButton('Pause');

    await pressButton('Resume');

    expect(speechEngine.activeUtterance?.text).toBe(JOHN_1_2_TEXT);
  });

  it('changes the verse without speaking while paused', async () => {
    const { speechEngine } = await startPlayback();
    await pressButton('Pause');

    await pressButton('Next verse');

    expect(getMarkedVerse()).toHaveTextContent(JOHN_1_2_TEXT);
    expect(speechEngine.activeUtterance).toBeNull();
  });

  it('clears the mark on Stop', async () => {
    await startPlayback();

    await pressButton('Stop listening');

    expect(getMarkedVerse()).toBeNull();
  });

  it('restarts the verse once after a drag of the rate slider', async () => {
    const { speechEngine } = await startPlayback();
    await pressButton('Speech rate, 1.0×');

    await runAction(() => fireEvent(screen.getByLabelText('Speed'), 'valueChange', 1.2));
    await runAction(() => fireEvent(screen.getByLabelText('Speed'), 'valueChange', 1.5));
    await advanceTime(300);

    expect(speechEngine.utterances).toMatchObject([
      { text: JOHN_1_1_TEXT, rate: 1 },
      { text: JOHN_1_1_TEXT, rate: 1.5 },
    ]);
  });
});

describe('interruptions', () => {
  it('holds the wake lock while playing', async () => {
    const { wakeLock } = await startPlayback();

    expect(wakeLock.heldLockCount).toBe(1);
  });

  it.each([
    ['the user pauses', () => pressButton('Pause')],
    ['the user stops', () => pressButton('Stop listening')],
    ['the user goes back', () => pressButton('Back')],
    ['another screen opens', () => runAction(() => router.push('/saved'))],
    ['the chapter changes', () => runAction(() => router.setParams({ chapter: '2' }))],
    ['the app moves to the background', () => setAppState('background')],
  ])('releases the engine and the wake lock when %s', async (_description, interruptPlayback) => {
    const { speechEngine, wakeLock } = await startPlayback();

    await interruptPlayback();

    expect(speechEngine.activeUtterance).toBeNull();
    expect(wakeLock.heldLockCount).toBe(0);
  });

  it('offers Resume after the app returns from the background', async () => {
    await startPlayback();

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('stops when the translation changes', async () => {
    const { speechEngine } = await startPlayback(JOHN_1_URL, await createOnlineServices());

    await selectTranslation('King James Version');

    expect(speechEngine.activeUtterance).toBeNull();
  });

  it.each(['onDone', 'onError'])('ignores a late %s from a stopped utterance', async (callbackName) => {
    const { speechEngine } = await startPlayback();
    await pressButton('Next verse');

    await runAction(() => speechEngine.utterances[0][callbackName](new Error('interrupted')));

    expect(speechEngine.activeUtterance?.text).toBe(JOHN_1_2_TEXT);
  });

  it('ignores a voice check that resolves after Stop', async () => {
    const { speechEngine } = await renderApp({ initialUrl: JOHN_1_URL });
    speechEngine.hasVoice = () => new Promise((resolve) => setTimeout(resolve, 1_000, true));
    await pressButton('Listen');
    await pressButton('Stop listening');

    await advanceTime(1_000);

    expect(speechEngine.utterances).toEqual([]);
  });
});

describe('failures', () => {
  it('shows a message when the device has no voice', async () => {
    const { speechEngine } = await renderApp({ initialUrl: JOHN_1_URL });
    speechEngine.isVoiceInstalled = false;

    await pressButton('Listen');

    expect(screen.getByRole('alert')).toHaveTextContent('Speech unavailable on this device');
  });

  it('pauses with a message when the engine fails', async () => {
    const { speechEngine } = await startPlayback();

    await runAction(() => speechEngine.activeUtterance?.onError(new Error('synthesis failed')));

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t read this verse aloud. Please try again.');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});
