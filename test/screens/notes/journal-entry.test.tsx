import { screen } from '@testing-library/react-native';

import {
  allowWrites,
  blockDatabase,
  ENTRY_PATH,
  failDatabaseWrites,
  failDraftWrites,
  getEntryText,
  killAndRestartApp,
  openPath,
  renderEntryEditor,
} from './support/editor-steps';
import { listDraftKeys } from '../../../src/data/drafts/draft-store';
import { advanceTime, enterText, pressButton, setAppState } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const FIELD_LABEL = 'Your reflection';
const AUTOSAVE_DEBOUNCE_MS = 600;

async function enterAndAutosave(text: string) {
  await enterText(FIELD_LABEL, text);
  await advanceTime(AUTOSAVE_DEBOUNCE_MS);
}

it('opens today’s entry and verse from the Journal tab', async () => {
  await renderApp({ initialUrl: '/journal' });

  await pressButton('Write today’s reflection');

  expect(screen.getByRole('heading', { name: 'Sat, Jan 9' })).toBeOnTheScreen();
  expect(screen.getByText(/^Thou wilt keep him in perfect peace/)).toBeOnTheScreen();
});

it('shows the start of the entry on the Journal tab', async () => {
  await renderApp({ initialUrl: '/journal' });
  await pressButton('Write today’s reflection');
  await enterText(FIELD_LABEL, 'Calm at last');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Calm at last' })).toBeOnTheScreen();
});

it.each(['/reflection/today', '/reflection/2027-02-30'])('shows the not-found screen for %s', async (initialUrl) => {
  await renderApp({ initialUrl });

  expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
});

describe('autosave', () => {
  it.each([
    ['after a pause', () => advanceTime(AUTOSAVE_DEBOUNCE_MS)],
    ['on Back', () => pressButton('Back')],
    ['when the app enters the background', () => setAppState('background')],
  ])('saves %s', async (_description, triggerSave) => {
    const services = await renderEntryEditor();
    await enterText(FIELD_LABEL, 'Calm');

    await triggerSave();

    expect(await getEntryText(services)).toBe('Calm');
    expect(listDraftKeys(services.keyValueStore)).toEqual([]);
  });

  it('saves during typing that never pauses', async () => {
    const services = await renderEntryEditor();

    for (let characterCount = 1; characterCount <= 12; characterCount++) {
      await enterText(FIELD_LABEL, 'a'.repeat(characterCount));
      await advanceTime(500);
    }

    expect(await getEntryText(services)).toBe('a'.repeat(10));
  });

  it('shows that the entry is saved', async () => {
    await renderEntryEditor();

    await enterAndAutosave('Calm');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('keeps the latest text when slow writes overlap typing', async () => {
    const services = await renderEntryEditor();
    const releaseDatabase = blockDatabase(services);
    await enterAndAutosave('First');
    await enterAndAutosave('Second');
    await enterText(FIELD_LABEL, 'Third');

    await releaseDatabase();
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getEntryText(services)).toBe('Third');
  });

  it('saves without a pause when no draft can be stored', async () => {
    const services = await renderEntryEditor();
    failDraftWrites(services);

    await enterText(FIELD_LABEL, 'Calm');

    expect(await getEntryText(services)).toBe('Calm');
  });

  it('keeps the text and reports a full disk', async () => {
    failDatabaseWrites(await renderEntryEditor());

    await enterAndAutosave('Calm');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Calm');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Couldn’t save your reflection\. Your phone’s storage is full/,
    );
  });

  it('reports a failure that follows Back', async () => {
    failDatabaseWrites(await renderEntryEditor());
    await enterText(FIELD_LABEL, 'Calm');

    await pressButton('Back');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save your reflection/);
  });

  it('asks on Back when neither store accepts the text', async () => {
    const services = await renderEntryEditor();
    failDatabaseWrites(services);
    failDraftWrites(services);
    await enterText(FIELD_LABEL, 'Calm');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('retries a failed save when the app resumes', async () => {
    const services = await renderEntryEditor();
    failDatabaseWrites(services);
    await enterAndAutosave('Calm');
    await setAppState('background');
    allowWrites(services);

    await setAppState('active');

    expect(await getEntryText(services)).toBe('Calm');
  });

  it('announces the draft when Back leaves text past the limit', async () => {
    await renderEntryEditor();
    await enterAndAutosave('a'.repeat(20_001));

    await pressButton('Back');

    expect(screen.getByRole('alert')).toHaveTextContent('Kept your reflection as a draft');
  });

  it('keeps text past the limit as a draft only', async () => {
    const services = await renderEntryEditor('Calm');
    await enterAndAutosave('a'.repeat(20_001));

    await pressButton('Back');
    await openPath(ENTRY_PATH);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('a'.repeat(20_001));
    expect(await getEntryText(services)).toBe('Calm');
  });
});

describe('after a kill before the first autosave', () => {
  async function killAfterTyping(options: { initialUrl: string; now?: string }) {
    const services = await renderEntryEditor();
    await enterText(FIELD_LABEL, 'Calm');
    return killAndRestartApp(services, options);
  }

  it('shows the text on the Journal tab', async () => {
    await killAfterTyping({ initialUrl: '/journal' });

    expect(screen.getByRole('button', { name: 'Calm' })).toBeOnTheScreen();
  });

  it('saves the text under its own date when it is opened from Notes a day later', async () => {
    const services = await killAfterTyping({ initialUrl: '/notes', now: '2027-01-10T08:00:00' });

    await pressButton('Sat, Jan 9');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getEntryText(services, '2027-01-09')).toBe('Calm');
  });
});

describe('across midnight', () => {
  async function writeAcrossMidnight() {
    const services = await renderApp({ initialUrl: '/journal', now: '2027-01-09T23:59:30' });
    await pressButton('Write today’s reflection');
    await enterText(FIELD_LABEL, 'Before');
    await advanceTime(60_000);
    await enterText(FIELD_LABEL, 'Before and after');
    await pressButton('Done');
    return services;
  }

  it('keeps the entry on its own date', async () => {
    expect(await getEntryText(await writeAcrossMidnight(), '2027-01-09')).toBe('Before and after');
  });

  it('offers an empty entry for the new day', async () => {
    await writeAcrossMidnight();

    await pressButton('Write today’s reflection');

    expect(screen).toHavePathname('/reflection/2027-01-10');
  });
});

describe('deletion', () => {
  it('keeps the entry while the cleared field is open', async () => {
    const services = await renderEntryEditor('Calm');

    await enterAndAutosave('');

    expect(await getEntryText(services)).toBe('Calm');
  });

  it('deletes the entry when the cleared field is closed', async () => {
    const services = await renderEntryEditor('Calm');
    await enterText(FIELD_LABEL, '');

    await pressButton('Back');

    expect(await getEntryText(services)).toBeNull();
  });

  it('is not reversed by a pending autosave', async () => {
    const services = await renderEntryEditor('Calm');
    await enterText(FIELD_LABEL, 'Edited');

    await pressButton('Delete reflection');
    await advanceTime(AUTOSAVE_DEBOUNCE_MS);

    expect(await getEntryText(services)).toBeNull();
  });

  it('is reversed by Undo', async () => {
    const services = await renderEntryEditor('Calm');
    await pressButton('Delete reflection');

    await pressButton('Undo');

    expect(await getEntryText(services)).toBe('Calm');
  });

  it('keeps both texts when Undo follows a new entry in the reopened editor', async () => {
    const services = await renderEntryEditor('Calm');
    await pressButton('Delete reflection');
    await openPath(ENTRY_PATH);
    await enterAndAutosave('Newer');

    await pressButton('Undo');
    await pressButton('Done');

    expect(await getEntryText(services)).toBe('Newer\n\nCalm');
  });
});
