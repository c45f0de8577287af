import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type InputModeOptions } from 'react-native';

import { normalizeName, normalizeWhitespace } from '@/domain/text';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { OptionRow, type OptionContent } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface Option<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Does not close the sheet. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shows the search field however short the list is. */
  searchLabel?: string;
  searchInputMode?: InputModeOptions;
  emptyMessage?: string;
  renderLeading?: (option: Option<Value>) => ReactNode;
  /** Renders a row after the matching options. `query` is trimmed. */
  renderCreateRow?: (query: string) => ReactNode;
}

const MAX_UNSEARCHED_OPTION_COUNT = 8;
/** This many options stay visible above the keyboard. */
const MAX_AUTOFOCUS_OPTION_COUNT = 3;

/** A season such as "2026–27" has an en dash, which users type as a hyphen. */
function normalizeLabel(text: string): string {
  return normalizeName(text).replaceAll('–', '-');
}

/** A single-choice list in a sheet. A long list is searchable and virtualized. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  searchLabel,
  searchInputMode,
  emptyMessage = 'Nothing to choose from yet.',
  renderLeading,
  renderCreateRow,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const normalizedLabels = useMemo(
    () => options.map(option => normalizeLabel(option.label)),
    [options],
  );
  const normalizedQuery = normalizeLabel(query);
  const matchingOptions = options.filter((_, index) =>
    normalizedLabels[index].includes(normalizedQuery),
  );
  const createRow = renderCreateRow?.(normalizeWhitespace(query));
  const isSearchable =
    Boolean(searchLabel ?? renderCreateRow) || options.length > MAX_UNSEARCHED_OPTION_COUNT;

  const emptyText = (
    <AppText color="textSecondary" align="center" style={styles.empty}>
      {normalizedQuery === '' ? emptyMessage : 'Nothing matches. Try another spelling.'}
    </AppText>
  );

  function renderOption(option: Option<Value>, key?: number): ReactElement {
    return (
      <OptionRow
        key={key}
        option={option}
        isSelected={option.value === selectedValue}
        leading={renderLeading?.(option)}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  if (!isSearchable) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View style={styles.shortList}>
          {options.length > 0 ? options.map(renderOption) : emptyText}
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField
          label={searchLabel ?? 'Search'}
          value={query}
          onChangeText={setQuery}
          inputMode={searchInputMode}
          autoCapitalize="words"
          autoFocus={options.length <= MAX_AUTOFOCUS_OPTION_COUNT}
        />
      </View>
      <FlashList
        data={matchingOptions}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={<View>{createRow}</View>}
        ListEmptyComponent={createRow ? null : emptyText}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -spacing.lg },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingBottom: spacing.lg },
  empty: { padding: spacing.xl },
});
