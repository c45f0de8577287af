import type { RawDocument } from '@/api/RemoteRecords';
import { toParticipant } from '@/domain/cloud/convertDocuments';
import { parseDocument } from '@/domain/cloud/documentSchemas';
import { getParticipantId } from '@/domain/roles';
import type { JournalTransaction } from '@/storage/JournalTransaction';

/** Replaces the collection's participants with the server's complete list. */
export function applyParticipantList(
  transaction: JournalTransaction,
  collectionId: string,
  rawDocuments: RawDocument[],
): void {
  const serverIds = new Set(rawDocuments.map(({ id }) => getParticipantId(collectionId, id)));
  for (const participant of transaction.journal.participants.values()) {
    if (participant.collectionId === collectionId && !serverIds.has(participant.id)) {
      transaction.removeRecord('participant', participant);
    }
  }
  for (const { id, data } of rawDocuments) {
    const document = parseDocument('participant', data);
    if (document) {
      transaction.putRecord('participant', toParticipant(collectionId, id, document));
    }
  }
}
