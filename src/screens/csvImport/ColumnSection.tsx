import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { areAlternatives, COLUMNS, CSV_FIELDS, type CsvField } from '@/csv/columns';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

interface ColumnSectionProps {
  parsedCsv: ParsedCsv;
  onChange: (field: CsvField, columnIndex: number | null) => void;
}

/** Listed even without a column, unless the file gives the same thing in another layout. */
const COMMON_FIELDS: CsvField[] = [
  'date',
  'homeTeam',
  'awayTeam',
  'score',
  'homeScore',
  'awayScore',
  'league',
  'venue',
  'notes',
];

const FIELD_HINTS: Partial<Record<CsvField, string>> = {
  matchup: 'In one cell: “Home v Away”',
  ownSide: '“H”, “A” or “@”, beside an opponent',
  score: 'In one cell: “2-1”',
  winner: 'A team’s name, or “W” or “L”',
};

export function ColumnSection({ parsedCsv, onChange }: ColumnSectionProps): ReactElement {
  const { columns, columnMapping, missingFields } = parsedCsv;
  const isNarrow = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState<CsvField | null>(null);
  const mappedFields = CSV_FIELDS.filter(field => field in columnMapping);
  const fields = CSV_FIELDS.filter(
    field =>
      isExpanded ||
      field in columnMapping ||
      (COMMON_FIELDS.includes(field) &&
        !mappedFields.some(mappedField => areAlternatives(field, mappedField))),
  );
  const options: Option<number | null>[] = [
    { value: null, label: 'No column' },
    ...columns.map(column => ({
      value: column.index,
      label: column.name,
      description: column.example,
    })),
  ];

  function renderField(field: CsvField): ReactElement {
    const { label } = COLUMNS[field];
    const column = columns.find(({ index }) => index === columnMapping[field]);
    const value = column?.name ?? (missingFields.includes(field) ? 'Choose' : 'None');
    const detail = missingFields.includes(field)
      ? 'Required'
      : (column?.example ?? FIELD_HINTS[field]);
    return (
      <ListRow
        key={field}
        title={label}
        subtitle={isNarrow ? value : detail}
        value={isNarrow ? undefined : value}
        accessibilityLabel={`${label} column: ${value}`}
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <Section
      title="Columns"
      action={{
        label: isExpanded ? 'Show fewer' : 'Show all',
        onPress: () => setIsExpanded(!isExpanded),
      }}>
      <ListGroup>{fields.map(renderField)}</ListGroup>
      {editedField && (
        <OptionSheet
          title={`${COLUMNS[editedField].label} column`}
          options={options}
          selectedValue={columnMapping[editedField] ?? null}
          onSelect={columnIndex => {
            setEditedField(null);
            onChange(editedField, columnIndex);
          }}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
