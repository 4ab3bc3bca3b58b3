import type { FoodLine } from '@fitness/domain/schemas/food';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { colors } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = { food: FoodLine };

export function FoodRow({ food: { clientId, name, grams, kcal } }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      accessibilityHint={t('food.editTitle')}
      onPress={() => navigation.navigate('Food', { clientId })}
    >
      <Row>
        <View style={styles.lines}>
          <Text variant="label">{name}</Text>
          <Text variant="note">
            {`${t('food.grams', { count: grams })} · ${t('food.kcal', { count: Math.round(kcal) })}`}
          </Text>
        </View>
        <Icon name="create-outline" color={colors.muted} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });
