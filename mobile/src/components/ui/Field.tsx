import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Text } from './Text';
import { colors, radius, space } from '../../theme/tokens';

export type FieldProps = Omit<TextInputProps, 'label' | 'error'> & {
  label: string;
  error?: string;
  hideLabel?: boolean;
};

const theme = {
  colors: {
    primary: colors.brand,
    error: colors.danger,
    background: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
  },
};

export function Field({ label, error, hideLabel, ...rest }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="title">{label}</Text>}
      <TextInput
        theme={theme}
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(error)}
        outlineColor={colors.fieldLine}
        outlineStyle={styles.outline}
        style={[styles.input, rest.multiline && styles.tall]}
        {...rest}
      />
      {error && (
        <Text role="alert" variant="note" color={colors.danger}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  outline: { borderRadius: radius.card },
  input: { backgroundColor: colors.card, height: 48 },
  tall: { height: 104, paddingVertical: space.sm },
});
