import type { GameFormValues } from '@/domain/gameForm';
import type { CatalogKind, CatalogRecord } from '@/domain/records';

import type { JournalTransaction } from './JournalTransaction';

/** Stores the records of `values` that are unsaved, and unhides those that were typed again. */
export function saveCatalogChoices(
  transaction: JournalTransaction,
  values: Pick<GameFormValues, 'homeTeam' | 'awayTeam' | 'league' | 'venue'>,
): void {
  const choices: [CatalogKind, CatalogRecord | null][] = [
    ['team', values.homeTeam],
    ['team', values.awayTeam],
    ['league', values.league],
    ['venue', values.venue],
  ];
  for (const [kind, record] of choices) {
    if (record === null) {
      continue;
    }
    const storedRecord = transaction.findRecord(kind, record.id);
    if (!storedRecord) {
      const { isEmbedded, ...ownRecord } = record;
      transaction.insertRecord(kind, ownRecord);
    } else if (storedRecord.isHidden && !record.isHidden) {
      transaction.updateRecord(kind, storedRecord, { isHidden: false });
    }
  }
}
