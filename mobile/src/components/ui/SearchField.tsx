import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { t } from '../../i18n';
import { colors, radius, space, typography } from '../../theme/tokens';

type Props = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.field, focused && styles.focused]}>
      <Icon name="search" color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        inputMode="search"
        autoCorrect={false}
        maxLength={200}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          ink={colors.muted}
          ground={colors.card}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.card,
    borderColor: colors.fieldLine,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
