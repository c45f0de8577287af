import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogNameSchema, getNameError } from '@/domain/fieldSchemas';
import type { CatalogRecord } from '@/domain/records';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';

interface CreateRecordCardProps<R> {
  name: string;
  /** Collapses the card behind a button with this label. */
  collapsedLabel?: string;
  /** The record that `name` and the fields already describe. It is selected instead of a new one. */
  existingRecord?: R;
  createRecord: () => R;
  onSelect: (record: R) => void;
  /** The new record's other fields. */
  children: ReactNode;
}

export function CreateRecordCard<R extends CatalogRecord>({
  name,
  collapsedLabel,
  existingRecord,
  createRecord,
  onSelect,
  children,
}: CreateRecordCardProps<R>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const nameError = getNameError(catalogNameSchema, name);

  if (nameError) {
    return (
      <View style={styles.container}>
        <Notice tone="error" message={nameError} />
      </View>
    );
  }
  if (collapsedLabel && !isExpanded) {
    return (
      <Button
        variant="text"
        icon={Plus}
        label={collapsedLabel}
        onPress={() => setIsExpanded(true)}
        style={styles.container}
      />
    );
  }
  // The button comes first so that the keyboard does not cover it.
  return (
    <Card style={styles.container}>
      {existingRecord ? (
        <Button
          variant="secondary"
          label={`Use existing “${name}”`}
          onPress={() => onSelect({ ...existingRecord, isHidden: false })}
        />
      ) : (
        <Button icon={Plus} label={`Add “${name}”`} onPress={() => onSelect(createRecord())} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
