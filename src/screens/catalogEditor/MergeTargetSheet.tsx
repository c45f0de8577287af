import { useMemo, type ReactElement } from 'react';

import { OptionSheet } from '@/components/OptionSheet';
import { toCatalogOption } from '@/components/toCatalogOption';
import { getCatalogSections } from '@/domain/catalog/catalogSections';
import { getRecord } from '@/domain/journal';
import type { CatalogRecord } from '@/domain/records';

import type { CatalogFormProps } from './useCatalogForm';

interface MergeTargetSheetProps extends CatalogFormProps {
  onSelect: (target: CatalogRecord) => void;
  onClose: () => void;
}

export function MergeTargetSheet({
  kind,
  record,
  catalog: { records, gameCounts },
  onSelect,
  onClose,
}: MergeTargetSheetProps): ReactElement {
  const options = useMemo(() => {
    const { favorites, others } = getCatalogSections(records);
    return [...favorites, ...others]
      .filter(target => target.id !== record.id)
      .map(target => toCatalogOption(target, gameCounts.get(target.id)));
  }, [gameCounts, record.id, records]);

  return (
    <OptionSheet
      title={`Which ${kind} do you keep?`}
      options={options}
      emptyMessage={`You have no other ${kind} to merge it into.`}
      onSelect={targetId => onSelect(getRecord(records, targetId))}
      onClose={onClose}
    />
  );
}
