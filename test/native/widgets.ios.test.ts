import { createWidget } from 'expo-widgets';

import { evaluateLayout, listTexts, type SwiftUiNode } from './support/ios-widget-runtime';
import { WIDGET_SNAPSHOTS } from './support/widget-snapshots';
import appConfig from '../../app.config';
import { createWidgetStore } from '../../src/native/widgets/widget-store';

let mockTimeline: { date: Date; props: object }[] = [];

jest.mock('expo-constants', () => jest.requireActual('./support/mock-constants'));
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({
    updateTimeline: (entries: typeof mockTimeline) => (mockTimeline = entries),
    updateSnapshot: (props: object) => (mockTimeline = [{ date: new Date(), props }]),
  })),
}));

const IOS_17_ENVIRONMENT = {
  colorScheme: 'light',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

function renderWidget(environment: object, props: object = mockTimeline[0]!.props): SwiftUiNode {
  const [, layoutSource] = jest.mocked(createWidget).mock.lastCall!;
  return evaluateLayout(String(layoutSource), props, { ...IOS_17_ENVIRONMENT, ...environment });
}

beforeEach(() => createWidgetStore().writeSnapshots(WIDGET_SNAPSHOTS));

it('registers a layout for the widget that the app config declares', () => {
  const [name] = jest.mocked(createWidget).mock.lastCall!;

  expect(appConfig.plugins).toContainEqual([
    'expo-widgets',
    expect.objectContaining({ widgets: [expect.objectContaining({ name })] }),
  ]);
});

it('starts each timeline entry at local midnight', () => {
  expect(mockTimeline.map((entry) => entry.date)).toEqual([new Date(2027, 0, 9), new Date(2027, 0, 10)]);
});

describe.each([
  {
    widgetFamily: 'systemSmall',
    expectedTexts: ['Psalm 23:1', 'Jehovah is my…'],
    expectedResetTexts: ['Daily Reflection', 'Open Scripture Study to see today’s verse.'],
    expectedBackgrounds: { light: { color: '#FAF7F1' }, dark: { color: '#131614' } },
  },
  {
    widgetFamily: 'systemMedium',
    expectedTexts: ['Daily Reflection · Jan 9', 'Jehovah is my shepherd; I shall not want.', 'Psalm 23:1'],
    expectedResetTexts: ['Daily Reflection', 'Open Scripture Study to see today’s verse.', 'Tap to begin'],
    expectedBackgrounds: { light: { colors: ['#2C3563', '#7A4A68'] }, dark: { colors: ['#090F24', '#22376A'] } },
  },
])('$widgetFamily', ({ widgetFamily, expectedTexts, expectedResetTexts, expectedBackgrounds }) => {
  it('shows the snapshot', () => {
    expect(listTexts(renderWidget({ widgetFamily }))).toEqual(expectedTexts);
  });

  it('links to the date of the visible entry', () => {
    const widget = renderWidget({ widgetFamily }, mockTimeline[1]!.props);

    expect(widget.props.modifiers).toContainEqual({
      $type: 'widgetURL',
      url: 'scripturestudy:///today?date=2027-01-10',
    });
  });

  it.each(['light', 'dark'] as const)('uses the %s background', (colorScheme) => {
    expect(renderWidget({ widgetFamily, colorScheme }).props.modifiers).toContainEqual({
      $type: 'containerBackground',
      container: 'widget',
      style: expect.objectContaining(expectedBackgrounds[colorScheme]),
    });
  });

  it('adds its own padding and background on iOS 16', () => {
    const widget = renderWidget({ widgetFamily, widgetContentMargins: undefined });

    expect(widget.props.modifiers).toMatchObject([
      { $type: 'frame' },
      { $type: 'padding' },
      { $type: 'background' },
      { $type: 'widgetURL' },
    ]);
  });

  it('shows the no-snapshot state after a reset', async () => {
    await createWidgetStore().writeSnapshots([]);

    expect(listTexts(renderWidget({ widgetFamily }))).toEqual(expectedResetTexts);
  });

  it('renders the placeholder, which has no props', () => {
    expect(listTexts(renderWidget({ widgetFamily }, {}))).toEqual(['A verse to reflect on, every day.']);
  });
});
