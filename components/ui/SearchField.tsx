import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-field flex-row items-center gap-2 rounded-full border border-border bg-card pl-4 pr-1">
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton icon="close" variant="plain" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
