import { useMemo, type ReactElement, type ReactNode } from 'react';

import { listRecordsByName } from '@/domain/catalogLookup';
import { listPickerRecords } from '@/domain/listPickerRecords';
import type { CatalogRecord } from '@/domain/records';
import { useJournal } from '@/hooks/useJournal';

import { OptionRow, type OptionContent } from '../OptionRow';
import { OptionSheet } from '../OptionSheet';

export interface RecordPickerProps<R> {
  title: string;
  /** Listed even if it is not in the journal. */
  selectedRecord?: R | null;
  /** Receives an unhidden record, which may be unsaved. Does not close the picker. */
  onSelect: (record: R) => void;
  onClose: () => void;
}

interface CatalogPickerProps<R> extends RecordPickerProps<R> {
  records: ReadonlyMap<string, R>;
  /** What a record is called on screen, such as "team". */
  noun: string;
  describeRecord: (record: R) => Pick<OptionContent, 'description' | 'icon'>;
  renderLeading?: (record: R) => ReactNode;
  renderCreateForm: (name: string, isNameInUse: boolean) => ReactNode;
}

/** Searches teams, leagues or venues, and offers to create one from the search text. */
export function CatalogPicker<R extends CatalogRecord>({
  title,
  selectedRecord,
  onSelect,
  onClose,
  records,
  noun,
  describeRecord,
  renderLeading,
  renderCreateForm,
}: CatalogPickerProps<R>): ReactElement {
  const { activeGames } = useJournal('activeGames');
  const options = useMemo(
    () =>
      listPickerRecords(records, activeGames).map(record => ({
        value: record,
        label: record.name,
        isFavorite: record.isFavorite,
        ...describeRecord(record),
      })),
    [activeGames, describeRecord, records],
  );

  /** A hidden record is offered once its whole name is typed, so that it is not created twice. */
  function renderCreateRow(name: string): ReactNode {
    if (name === '') {
      return null;
    }
    const matchingRecords = listRecordsByName(records, name);
    return (
      <>
        {matchingRecords
          .filter(record => record.isHidden)
          .map(record => (
            <OptionRow
              key={record.id}
              option={{ label: record.name, ...describeRecord(record) }}
              isSelected={record.id === selectedRecord?.id}
              leading={renderLeading?.(record)}
              onPress={() => onSelect({ ...record, isHidden: false })}
            />
          ))}
        {renderCreateForm(matchingRecords.at(0)?.name ?? name, matchingRecords.length > 0)}
      </>
    );
  }

  return (
    <OptionSheet
      title={title}
      options={options}
      selectedValue={selectedRecord ? records.get(selectedRecord.id) : undefined}
      onSelect={onSelect}
      onClose={onClose}
      searchLabel={`Search or add a ${noun}`}
      emptyMessage={`Type a name to add your first ${noun}.`}
      renderLeading={option => renderLeading?.(option.value)}
      renderCreateRow={renderCreateRow}
    />
  );
}
