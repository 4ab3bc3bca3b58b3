import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { colors, space } from '../../theme/tokens';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      size="large"
      color={colors.brand}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
