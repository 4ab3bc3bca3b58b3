import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import type { PermissionName } from '../../services/device/contracts';
import { permissionIcons } from '../../theme/kinds';
import { colors, space } from '../../theme/tokens';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Dock } from '../ui/Dock';
import { IconDisc } from '../ui/IconDisc';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

type Props = { name: PermissionName; step: number; total: number; onNext: () => void };

export function PermissionStep({ name, step, total, onNext }: Props): ReactElement {
  const { state, request } = usePermission(name);
  const position = t('permissions.step', { step, total });
  return (
    <>
      <Screen untitled>
        <View style={styles.message}>
          <IconDisc icon={permissionIcons[name]} accent="indigo" size={120} />
          <Text variant="display" centred>
            {t(`permissions.names.${name}`)}
          </Text>
          <Text centred color={colors.muted}>
            {t(`permissions.reasons.${name}`)}
          </Text>
          {state && state !== 'unasked' && <Pill accent="grey" label={t(`permissions.states.${state}`)} />}
        </View>
      </Screen>
      <Dock>
        <Bar fraction={step / total} accent="indigo" label={position} />
        <Text variant="note" centred>
          {position}
        </Text>
        <Row>
          <Button grow look="plain" label={t('permissions.skip')} onPress={onNext} />
          {state !== 'unavailable' && (
            <Button grow label={t('permissions.allow')} onPress={() => request().finally(onNext)} />
          )}
        </Row>
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'center', gap: space.xl } });
