import { MEALS, type Meal } from '@fitness/domain/rules/kinds';
import { resized } from '@fitness/domain/rules/nutrition';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarcodeEntry } from '../../components/food/BarcodeEntry';
import { FoodForm } from '../../components/food/FoodForm';
import { PhotoEntry } from '../../components/food/PhotoEntry';
import { ValuesForm } from '../../components/food/ValuesForm';
import { Button } from '../../components/ui/Button';
import { ChipRow } from '../../components/ui/ChipRow';
import { Choices } from '../../components/ui/Choices';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { PORTION_FORM } from '../../hooks/food/foodForms';
import { useFoodActions } from '../../hooks/food/useFood';
import { useToday } from '../../hooks/progress/useToday';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';

type Props = { route: { params?: { clientId?: string } } };

const METHODS = ['manual', 'barcode', 'photo'] as const;

function mealAt(hour: number): Meal {
  return hour < 11 ? 'breakfast' : hour < 15 ? 'lunch' : hour < 17 ? 'snack' : 'dinner';
}

/** Adds a food, or with a `clientId` corrects one. */
export function FoodScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const actions = useFoodActions();
  const entry = useToday().today?.foods.find(({ clientId }) => clientId === route.params?.clientId);
  const [meal, setMeal] = useState(() => entry?.meal ?? mealAt(new Date().getHours()));
  const [method, setMethod] = useState<(typeof METHODS)[number]>('manual');
  const onDone = (): void =>
    navigation.navigate('Tabs', { screen: 'Today', params: { view: 'food' } }, { pop: true });
  return (
    <Screen>
      {!entry && (
        <Segments
          values={METHODS}
          value={method}
          labelOf={(value) => t(`food.methods.${value}`)}
          onChange={setMethod}
        />
      )}
      <ChipRow>
        <Choices
          values={MEALS}
          value={meal}
          labelOf={(value) => t(`food.meals.${value}`)}
          onChange={setMeal}
        />
      </ChipRow>
      {method === 'barcode' && <BarcodeEntry meal={meal} onDone={onDone} />}
      {method === 'photo' && <PhotoEntry meal={meal} onDone={onDone} />}
      {entry?.method === 'barcode' ? (
        <>
          <Text variant="heading">{entry.name}</Text>
          <ValuesForm
            schema={PORTION_FORM}
            start={{ grams: entry.grams }}
            onSave={({ grams }) =>
              actions.edit(entry, { meal, name: entry.name, grams, ...resized(entry, grams) })
            }
            onSaved={onDone}
          />
        </>
      ) : (
        // Hidden, not removed, so that a look at another method loses nothing typed.
        <View style={method === 'manual' ? styles.form : styles.hidden}>
          <FoodForm
            key={entry?.clientId}
            food={entry}
            onSave={(values) =>
              entry
                ? actions.edit(entry, { ...values, meal })
                : actions.add({ ...values, meal, method: 'manual', productCode: null })
            }
            onSaved={onDone}
          />
        </View>
      )}
      {entry && (
        <Button
          look="danger"
          label={t('food.delete')}
          onPress={async () => (await actions.remove(entry)) && onDone()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md }, hidden: { display: 'none' } });
