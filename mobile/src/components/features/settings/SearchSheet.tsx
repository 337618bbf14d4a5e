import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../i18n';
import { EmptyState, Icon, ListRow, Notice, Sheet, TextField } from '../../ui';
import { listCurrencyOptions } from './currencyOptions';
import { searchOptions } from './searchOptions';
import { listTimeZoneOptions } from './timeZoneOptions';

const OPTION_SOURCES = { currency: listCurrencyOptions, timeZone: listTimeZoneOptions };

export type SearchField = keyof typeof OPTION_SOURCES;

interface SearchSheetProps {
  field: SearchField;
  value: string;
  /** Why the last selection was not saved. */
  error?: string;
  /** The caller unmounts the sheet once the value is saved. May return a promise. */
  onSelect: (value: string) => unknown;
  onClose: () => void;
}

export function SearchSheet({ field, value, error, onSelect, onClose }: SearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useMemo(() => OPTION_SOURCES[field](value), [field, value]);
  const matches = useMemo(() => searchOptions(options, query), [options, query]);
  const title = t(`settings.${field}.title`);

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <TextField
        label={t('settings.search.label')}
        placeholder={t(`settings.${field}.placeholder`)}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {!!error && <Notice tone="danger" message={error} />}
      <View className="-mt-2 flex-1">
        <FlashList
          // Remounting resets the scroll offset for each query.
          key={query}
          data={matches}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <EmptyState icon="search" title={t('settings.search.empty')} hint={t(`settings.${field}.emptyHint`)} />
          }
          renderItem={({ item }) => (
            <ListRow
              plain
              role="radio"
              aria-checked={item.value === value}
              title={item.title}
              detail={item.detail}
              trailing={item.value === value ? <Icon name="checkmark-circle" tone="primary" size={24} /> : null}
              className="border-b"
              onPress={() => onSelect(item.value)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
