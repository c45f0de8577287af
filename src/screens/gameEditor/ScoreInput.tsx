import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, radius, textStyles } from '@/theme';

interface ScoreInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function ScoreInput({ label, isInvalid, ...inputProps }: ScoreInputProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      inputMode="numeric"
      selectTextOnFocus
      placeholder="Score"
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={1.4}
      style={[styles.input, inputProps.value === '' && styles.empty, isInvalid && styles.invalid]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: 62,
    height: 50,
    padding: 0,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.sm,
    backgroundColor: colors.print,
    color: colors.text,
    fontFamily: textStyles.title.fontFamily,
    fontSize: textStyles.title.fontSize,
    textAlign: 'center',
  },
  empty: { fontFamily: textStyles.caption.fontFamily, fontSize: textStyles.caption.fontSize },
  invalid: { borderWidth: 2, borderColor: colors.error },
});
