import { useLayoutEffect, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useCatalog } from '@/hooks/useCatalog';
import type { StackScreenProps } from '@/navigation/routes';

import { CatalogForm } from './CatalogForm';

export function CatalogEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CatalogEditor'>): ReactElement {
  const { kind, recordId } = route.params;
  const catalog = useCatalog(kind);
  const record = catalog.records.get(recordId);

  useLayoutEffect(() => navigation.setOptions({ title: `Edit ${kind}` }), [kind, navigation]);

  return record ? (
    <CatalogForm kind={kind} record={record} catalog={catalog} />
  ) : (
    <ScrollScreen>
      <EmptyState
        illustration="search"
        title={`This ${kind} has gone`}
        message="It is no longer in your journal."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}
