import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogTimePicker, InlineTimePicker } from '../../src/native/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const PROPS = { time: '07:30', colorScheme: 'dark', onTimeChange: jest.fn(), onDismiss: jest.fn() } as const;
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
});

describe('InlineTimePicker', () => {
  beforeEach(() => {
    render(<InlineTimePicker {...PROPS} />);
  });

  it('shows a time spinner at the given time and color scheme', () => {
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: 'time',
      display: 'spinner',
      value: new Date(2027, 0, 9, 7, 30),
      themeVariant: 'dark',
    });
  });

  it('reports the selected time as HH:mm', () => {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, new Date(2027, 0, 9, 21, 5));

    expect(PROPS.onTimeChange).toHaveBeenCalledWith('21:05');
  });
});

describe('DialogTimePicker', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  beforeEach(() => {
    render(<DialogTimePicker {...PROPS} />);
  });

  it('opens a time dialog at the given time', () => {
    expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: 'time', value: new Date(2027, 0, 9, 7, 30) });
  });

  it('does not reopen the dialog when a prop changes', () => {
    screen.rerender(<DialogTimePicker {...PROPS} time="08:00" onDismiss={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the time and the dismissal when the dialog is confirmed', () => {
    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date(2027, 0, 9, 0, 5));

    expect(PROPS.onTimeChange).toHaveBeenCalledWith('00:05');
    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports only the dismissal when the dialog is cancelled', () => {
    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(PROPS.onTimeChange).not.toHaveBeenCalled();
    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
