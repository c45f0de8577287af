import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TeamPicker } from '@/components/catalogPicker/TeamPicker';
import { FieldError } from '@/components/FieldError';
import { TeamAvatar } from '@/components/TeamAvatar';
import type { GameFormValues } from '@/domain/gameForm';
import type { Team } from '@/domain/records';
import { colors, radius } from '@/theme';

import { ScoreInput } from './ScoreInput';
import { TicketField } from './TicketField';

type Side = 'home' | 'away';

interface TeamRowProps {
  side: Side;
  onSelect?: (team: Team) => void;
}

const SIDE_LABELS: Record<Side, string> = { home: 'Home', away: 'Away' };

export function TeamRow({ side, onSelect }: TeamRowProps): ReactElement {
  const opponentName = side === 'home' ? 'awayTeam' : 'homeTeam';
  const opponent = useWatch<GameFormValues, `${Side}Team`>({ name: opponentName });
  const { field, fieldState } = useController<GameFormValues, `${Side}Team`>({
    name: `${side}Team`,
    rules: { deps: opponentName },
  });
  const score = useController<GameFormValues, `${Side}Score`>({ name: `${side}Score` });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = `${SIDE_LABELS[side]} team`;

  function selectTeam(team: Team): void {
    setIsPickerOpen(false);
    field.onChange(team);
    onSelect?.(team);
  }

  const emptyAvatar = (
    <View style={[styles.emptyAvatar, fieldState.invalid && styles.invalid]}>
      <Plus size={20} color={fieldState.invalid ? colors.error : colors.primary} />
    </View>
  );

  return (
    <View>
      <TicketField
        isProminent
        label={label}
        value={field.value?.name ?? null}
        placeholder="Choose a team"
        leading={field.value ? <TeamAvatar name={field.value.name} /> : emptyAvatar}
        trailing={
          <ScoreInput
            label={`${SIDE_LABELS[side]} score`}
            value={score.field.value}
            isInvalid={score.fieldState.invalid}
            onChangeText={score.field.onChange}
          />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={fieldState.error?.message} />
      <FieldError message={score.fieldState.error?.message} />
      {isPickerOpen && (
        <TeamPicker
          title={label}
          selectedRecord={field.value}
          opponent={opponent}
          onSelect={selectTeam}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyAvatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.full,
  },
  invalid: { borderColor: colors.error },
});
