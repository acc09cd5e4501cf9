import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { CURRENCY_NAMES } from '../constants/currencies';
import { normalizeSearchText } from '../rules/text';
import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'CHF'];

function describeCurrency(code: string): string {
  const name = CURRENCY_NAMES[code];
  return name === undefined ? code : `${code} · ${name}`;
}

interface CurrencySheetProps {
  value: string | undefined;
  onChange(currency: string): void;
  onClose(): void;
}

export function CurrencySheet({ value, onChange, onClose }: CurrencySheetProps) {
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeSearchText(searchText);
  const leadingCodes = value === undefined ? COMMON_CURRENCIES : [value, ...COMMON_CURRENCIES];
  const codes = [...new Set([...leadingCodes, ...Object.keys(CURRENCY_NAMES)])];

  function selectCurrency(code: string) {
    onClose();
    onChange(code);
  }

  return (
    <Sheet title="Currency" onClose={onClose} isScrollable={false}>
      <SearchField label="Find a currency" value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={codes.filter(code => normalizeSearchText(describeCurrency(code)).includes(searchKey))}
        keyExtractor={code => code}
        renderItem={({ item: code }) => (
          <OptionRow
            label={describeCurrency(code)}
            isSelected={code === value}
            onPress={() => selectCurrency(code)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<AppText color="muted">No currency has that name or code.</AppText>}
      />
    </Sheet>
  );
}
