import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const at = time => new Date(`2027-03-01T${time}:00+01:00`);
const dialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

function open(system, more = {}) {
  Platform.OS = system;
  const props = {
    title: 'Pick up',
    value: at('14:00'),
    timeZone: 'Europe/Berlin',
    onPick: jest.fn(),
    onCancel: jest.fn(),
    ...more,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

test('Android asks for the day and then the time, whatever renders in between', () => {
  const props = open('android');
  const nextDay = new Date('2027-03-02T14:00:00+01:00');
  expect(dialog().mode).toBe('date');

  dialog().onValueChange({}, nextDay);
  screen.rerender(<DateTimePicker {...props} value={at('14:01')} />);
  expect(dialog()).toMatchObject({ mode: 'time', value: nextDay, timeZoneName: 'Europe/Berlin' });
  expect(props.onPick).not.toHaveBeenCalled();

  dialog().onDismiss();
  expect(props.onCancel).toHaveBeenCalled();
});

test.each([
  ['09:00', '13:15'],
  ['14:20', '14:15'],
  ['23:00', '17:45'],
])("Android's answer %s is held to the limits and the grid, as %s", (answer, expected) => {
  const { onPick } = open('android', {
    minimum: at('13:05'),
    maximum: at('17:50'),
    minuteStep: 15,
  });
  dialog().onValueChange({}, at('14:00'));
  dialog().onValueChange({}, at(answer));

  expect(onPick.mock.calls).toEqual([[at(expected)]]);
});

test('iOS answers when the rider is done, not at each turn of a wheel', () => {
  const { onPick } = open('ios', { minuteStep: 60 });
  const wheels = screen.UNSAFE_getByType('SystemPicker');
  fireEvent(wheels, 'valueChange', {}, at('16:00'));

  expect(wheels.props).toMatchObject({ timeZoneName: 'Europe/Berlin', minuteInterval: 30 });
  expect(onPick).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Done'));
  expect(onPick).toHaveBeenCalledWith(at('16:00'));
});
