import EyeOff from 'lucide-react-native/icons/eye-off';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import type { CatalogRecord } from '@/domain/records';
import { formatCount } from '@/domain/text';

import { MergeTargetSheet } from './MergeTargetSheet';
import { MetadataFields } from './MetadataFields';
import { useCatalogForm, type CatalogFormProps } from './useCatalogForm';

export function CatalogForm(props: CatalogFormProps): ReactElement {
  const form = useCatalogForm(props);
  const [isMergeSheetOpen, setIsMergeSheetOpen] = useState(false);
  const { kind, record, catalog } = props;
  const gameCount = catalog.gameCounts.get(record.id) ?? 0;
  const usageNote = `This ${kind} is in ${formatCount(gameCount, 'game')}, so it can’t be hidden.`;

  function selectMergeTarget(target: CatalogRecord): void {
    setIsMergeSheetOpen(false);
    form.mergeRecord(target);
  }

  return (
    <ScrollScreen
      footer={<Button label={`Save ${kind}`} isBusy={form.isSaving} onPress={form.saveRecord} />}>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        value={form.values.name}
        error={form.nameError ?? undefined}
        onChangeText={name => form.updateValues({ name })}
      />
      <MetadataFields values={form.values} onChange={form.updateValues} />
      <Section title="Tidy up" footnote={gameCount > 0 ? usageNote : undefined}>
        <ListGroup>
          <ListRow
            icon={Merge}
            title={`Merge into another ${kind}`}
            subtitle="If you have it twice, under two spellings"
            onPress={() => setIsMergeSheetOpen(true)}
          />
          {gameCount === 0 && !record.isHidden && (
            <ListRow
              icon={EyeOff}
              title={`Hide this ${kind}`}
              subtitle="You can show it again from Favourites"
              hasChevron={false}

              onPress={form.hideRecord}
            />
          )}
        </ListGroup>
      </Section>
      {isMergeSheetOpen && (
        <MergeTargetSheet
          {...props}
          onSelect={selectMergeTarget}
          onClose={() => setIsMergeSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
