import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '@/domain/searchText';

import { RowGroup } from './Card';
import { CheckRow } from './Checkbox';
import type { Option } from './options';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_OPTIONS = 40;

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice in a sheet, with a search field when the list is long. */
export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query).trim();
  const matches = options.filter((option) =>
    foldText(`${option.label} ${option.description ?? ''}`).includes(foldedQuery),
  );
  // A truncated list starts with the selected option, which could otherwise be cut off.
  if (matches.length > MAX_VISIBLE_OPTIONS) {
    matches.sort((first, second) => Number(second.value === value) - Number(first.value === value));
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={() => setQuery('')} title={title}>
      {options.length > SEARCH_THRESHOLD && (
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      )}
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            onChange={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <Text color="muted">{t('common.noMatches')}</Text>}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text color="muted">{t('common.searchForMore', { count: matches.length - MAX_VISIBLE_OPTIONS })}</Text>
      )}
    </Sheet>
  );
}
