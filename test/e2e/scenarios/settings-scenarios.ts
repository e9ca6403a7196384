import type { Scenario } from './scenario';
import { enterText, pressButton, toggleStandIn, toggleSwitch } from './steps';

export const SETTINGS_SCENARIOS: readonly Scenario[] = [
  { name: 'settings', sampleName: 'typical', path: '/settings', expectedText: 'Show the verse in the reminder' },
  {
    name: 'settings-time-picker',
    path: '/settings',
    async performSteps(page) {
      await pressButton(page, /^Time/);
      await enterText(page, 'Reminder time', '06:45');
    },
    expectedText: /6:45\sAM/,
  },
  {
    name: 'settings-permission-dialog',
    path: '/settings',
    async performSteps(page) {
      await toggleStandIn(page, 'Deny notifications');
      await toggleSwitch(page, 'Daily reminder');
    },
    expectedText: 'Notifications are off',
  },
  {
    name: 'settings-exact-alarm-row',
    path: '/settings',
    async performSteps(page) {
      await toggleStandIn(page, 'Android 12 alarms');
      await toggleSwitch(page, 'Daily reminder');
    },
    expectedText: 'Get reminders on time',
  },
  {
    name: 'settings-text-sheet',
    path: '/settings',
    performSteps: (page) => pressButton(page, /^Text and appearance/),
    expectedText: 'Line spacing',
  },
  {
    name: 'settings-speech-rate-sheet',
    path: '/settings',
    performSteps: (page) => pressButton(page, /^Speech rate/),
    expectedText: 'Play a sample',
  },
  {
    name: 'settings-delete-all-dialog',
    sampleName: 'typical',
    path: '/settings',
    performSteps: (page) => pressButton(page, 'Delete all my data'),
    expectedText: 'Delete all your data?',
  },
  { name: 'about', path: '/about', expectedText: 'American Standard Version' },
  { name: 'licenses', path: '/licenses', expectedText: 'SCOWL word lists' },
  {
    name: 'licenses-expanded',
    path: '/licenses',
    performSteps: (page) => pressButton(page, /^Literata/),
    expectedText: 'PREAMBLE',
  },
  {
    name: 'licenses-libraries',
    path: '/licenses',
    async performSteps(page) {
      await pressButton(page, 'MIT License');
      await page.getByText('@gorhom/bottom-sheet').scrollIntoViewIfNeeded();
    },
    expectedText: '@babel/runtime',
  },
];
