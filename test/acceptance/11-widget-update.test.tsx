import { screen } from '@testing-library/react-native';

import { setAppState } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';

describe('after the device date moves forward', () => {
  it('starting the app gives the widget the reference that the Journal shows', async () => {
    const services = await renderApp({ now: '2027-01-09T09:41:00' });

    await restartApp(services, { initialUrl: '/journal', now: '2027-01-10T08:00:00' });

    expect(screen.getByText('Psalm 118:24')).toBeOnTheScreen();
    expect(services.widgetStore.snapshots[0]).toMatchObject({ date: '2027-01-10', reference: 'Psalm 118:24' });
  });

  it('resuming the app gives the widget the reference that the Journal shows', async () => {
    const { widgetStore } = await renderApp({ initialUrl: '/journal', now: '2027-01-09T09:41:00' });
    await setAppState('background');

    jest.setSystemTime(new Date('2027-12-25T08:00:00'));
    await setAppState('active');

    expect(screen.getByText('Isaiah 9:6')).toBeOnTheScreen();
    expect(widgetStore.snapshots[0]).toMatchObject({ date: '2027-12-25', reference: 'Isaiah 9:6' });
  });
});
