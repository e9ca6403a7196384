import { AppRegistry, PixelRatio } from 'react-native';

import { WIDGET_SNAPSHOTS } from './support/widget-snapshots';
import { registerAndroidWidgetTask } from '../../src/native/widgets/android-widget-task';
import { createWidgetStore } from '../../src/native/widgets/widget-store';

/** The output of the library's `buildWidgetTree`, which its native module draws. */
interface WidgetTree {
  props: { text?: string; maxLines?: number };
  children: WidgetTree[];
}

type WidgetVariants = Record<'light' | 'dark', WidgetTree>;

const mockDrawWidget = jest.fn<(variants: WidgetVariants, widgetName: string) => void>();

jest.mock('expo-constants', () => jest.requireActual('./support/mock-constants'));
jest.mock('react-native-mmkv', () => jest.requireActual('./support/mock-mmkv'));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, height: 158 }],
    drawWidgetById: (variants: WidgetVariants, widgetName: string) => mockDrawWidget(variants, widgetName),
  },
}));

/** Runs the registered headless task, as Android does with no React tree mounted. */
async function runWidgetTask(widgetName: string, height = 158): Promise<WidgetVariants> {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerAndroidWidgetTask();
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName, widgetId: 1, height });
  return mockDrawWidget.mock.lastCall![0];
}

function listTextProps({ props, children }: WidgetTree): WidgetTree['props'][] {
  return props.text ? [props] : children.flatMap(listTextProps);
}

function listTexts(tree: WidgetTree): (string | undefined)[] {
  return listTextProps(tree).map((props) => props.text);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59) });
  mockDrawWidget.mockClear();
  await createWidgetStore().writeSnapshots(WIDGET_SNAPSHOTS);
});

afterEach(() => {
  jest.useRealTimers();
});

it('redraws both widgets when snapshots are written', () => {
  expect(mockDrawWidget.mock.calls.map(([, widgetName]) => widgetName)).toEqual([
    'DailyVerseSmall',
    'DailyVerseMedium',
  ]);
});

it.each([
  { day: 8, expectedReference: 'Psalm 23:1' },
  { day: 10, expectedReference: '1 John 4:19' },
  { day: 31, expectedReference: '1 John 4:19' },
])('shows $expectedReference on January $day', async ({ day, expectedReference }) => {
  jest.setSystemTime(new Date(2027, 0, day));

  const { light } = await runWidgetTask('DailyVerseSmall');

  expect(listTexts(light)).toContain(expectedReference);
});

it.each([
  { widgetName: 'DailyVerseSmall', height: 158, fontScale: 1, expectedLineCount: 5 },
  { widgetName: 'DailyVerseSmall', height: 158, fontScale: 2, expectedLineCount: 2 },
  { widgetName: 'DailyVerseMedium', height: 158, fontScale: 1, expectedLineCount: 3 },
  { widgetName: 'DailyVerseMedium', height: 220, fontScale: 1, expectedLineCount: 5 },
  { widgetName: 'DailyVerseMedium', height: 110, fontScale: 2, expectedLineCount: 1 },
])(
  'limits $widgetName to $expectedLineCount lines at $height dp and font scale $fontScale',
  async ({ widgetName, height, fontScale, expectedLineCount }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    const { light } = await runWidgetTask(widgetName, height);

    const [, verseProps] = listTextProps(light);
    expect(verseProps?.maxLines).toBe(expectedLineCount);
  },
);

it.each([
  { textLength: 105, expectedFontSize: 17 },
  { textLength: 106, expectedFontSize: 14 },
])('sets a verse of $textLength characters at size $expectedFontSize', async ({ textLength, expectedFontSize }) => {
  await createWidgetStore().writeSnapshots([{ ...WIDGET_SNAPSHOTS[0]!, fullText: 'a'.repeat(textLength) }]);

  const { light } = await runWidgetTask('DailyVerseMedium');

  const [, verseProps] = listTextProps(light);
  expect(verseProps).toMatchObject({ fontSize: expectedFontSize });
});

describe.each([
  {
    widgetName: 'DailyVerseSmall',
    expectedTexts: ['Psalm 23:1', 'Jehovah is my…'],
    expectedLabel: 'Psalm 23:1. Jehovah is my…',
    expectedResetTexts: ['Daily Reflection', 'Open Scripture Study to see today’s verse.'],
    expectedBackgrounds: { light: { backgroundColor: '#FAF7F1' }, dark: { backgroundColor: '#131614' } },
  },
  {
    widgetName: 'DailyVerseMedium',
    expectedTexts: ['DAILY REFLECTION · JAN 9', 'Jehovah is my shepherd; I shall not want.', 'Psalm 23:1'],
    expectedLabel: 'Daily Reflection · Jan 9. Jehovah is my shepherd; I shall not want. Psalm 23:1',
    expectedResetTexts: ['DAILY REFLECTION', 'Open Scripture Study to see today’s verse.', 'Tap to begin'],
    expectedBackgrounds: {
      light: { backgroundGradient: { from: '#2C3563', to: '#7A4A68' } },
      dark: { backgroundGradient: { from: '#090F24', to: '#22376A' } },
    },
  },
])('$widgetName', ({ widgetName, expectedTexts, expectedLabel, expectedResetTexts, expectedBackgrounds }) => {
  it("shows the current date's snapshot", async () => {
    const { light } = await runWidgetTask(widgetName);

    expect(listTexts(light)).toEqual(expectedTexts);
  });

  it('labels the bitmap for screen readers', async () => {
    const { light } = await runWidgetTask(widgetName);

    expect(light.props).toMatchObject({ accessibilityLabel: expectedLabel });
  });

  it('links to the visible snapshot after the last stored date', async () => {
    jest.setSystemTime(new Date(2027, 5, 1));

    const { light } = await runWidgetTask(widgetName);

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'scripturestudy:///today?date=2027-01-10' },
    });
  });

  it.each(['light', 'dark'] as const)('uses the %s background', async (colorScheme) => {
    const variants = await runWidgetTask(widgetName);

    expect(variants[colorScheme].props).toMatchObject(expectedBackgrounds[colorScheme]);
  });

  it('shows the no-snapshot state after a reset', async () => {
    await createWidgetStore().writeSnapshots([]);

    const { light } = await runWidgetTask(widgetName);

    expect(listTexts(light)).toEqual(expectedResetTexts);
  });
});
