import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../src/device/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const VALUE = Date.parse('2027-01-07T09:30:45Z');

test.each([
  ['a new date keeps the seconds', 'date', '2027-01-05T09:30:00Z', '2027-01-05T09:30:45Z'],
  ['a new time resets the seconds', 'time', '2027-01-07T10:15:45Z', '2027-01-07T10:15:00Z'],
])('%s', (_name, mode, picked, expected) => {
  const onChange = jest.fn();
  render(<DateTimePicker mode={mode} label="Start" value={VALUE} onChange={onChange} />);
  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, new Date(picked));
  expect(onChange).toHaveBeenCalledWith(Date.parse(expected));
});
