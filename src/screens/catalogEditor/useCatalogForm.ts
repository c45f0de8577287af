import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';

import { findCollidingRecord, normalizeChanges } from '@/domain/catalog/catalogEdits';
import { getEditedGroups } from '@/domain/editRecord';
import { catalogNameSchema, getNameError } from '@/domain/fieldSchemas';
import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { CatalogState } from '@/hooks/useCatalog';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useStores } from '@/hooks/useStores';

export interface CatalogFormProps {
  kind: CatalogKind;
  record: CatalogRecord;
  catalog: CatalogState;
}

interface CatalogFormState {
  values: CatalogRecord;
  nameError: string | null;
  isSaving: boolean;
  updateValues: (changes: Partial<CatalogRecord>) => void;
  saveRecord: () => void;
  mergeRecord: (target: CatalogRecord) => void;
  hideRecord: () => void;
}

/** Holds only the fields that the user changed, so a save keeps what synced in meanwhile. */
export function useCatalogForm({ kind, record, catalog }: CatalogFormProps): CatalogFormState {
  const { catalogActions } = useStores();
  const confirmAction = useConfirmation();
  const { isRunning, runAction } = useAsyncAction();
  const [typedChanges, setTypedChanges] = useState<Partial<CatalogRecord>>({});
  const changes = normalizeChanges(typedChanges);
  const hasChanges = getEditedGroups(kind, record, changes, 0).length > 0;
  const { leaveScreen } = useDiscardGuard({ hasChanges, isSaving: isRunning });
  const nameError = getNameError(catalogNameSchema, changes.name ?? record.name);

  async function confirmMerge(target: CatalogRecord, title: string): Promise<void> {
    const message = `“${record.name}” becomes “${target.name}” in every game you can edit. This can’t be undone.`;
    if (await confirmAction({ title, message, confirmLabel: 'Merge' })) {
      await catalogActions.mergeRecords(kind, record.id, target.id, changes);
      leaveScreen(CommonActions.goBack());
    }
  }

  async function saveChanges(): Promise<void> {
    const collidingRecord = findCollidingRecord(catalog.records, record, changes);
    if (collidingRecord) {
      return confirmMerge(
        collidingRecord,
        `You already have “${collidingRecord.name}”. Merge them?`,
      );
    }
    await catalogActions.updateRecord(kind, record.id, changes);
    leaveScreen(CommonActions.goBack());
  }

  return {
    values: { ...record, ...typedChanges },
    nameError,
    isSaving: isRunning,
    updateValues: newChanges => setTypedChanges(previous => ({ ...previous, ...newChanges })),
    saveRecord() {
      if (nameError === null) {
        runAction(`Couldn’t save the ${kind}`, saveChanges);
      }
    },
    mergeRecord: target =>
      runAction(`Couldn’t merge the ${kind}s`, () => confirmMerge(target, `Merge these ${kind}s?`)),
    hideRecord: () =>
      runAction(`Couldn’t hide the ${kind}`, async () => {
        await catalogActions.hideRecord(kind, record.id);
        leaveScreen(CommonActions.goBack());
      }),
  };
}
