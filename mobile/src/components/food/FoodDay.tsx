import { MEALS } from '@fitness/domain/rules/kinds';
import { NUTRIENTS, sumNutrients } from '@fitness/domain/rules/nutrition';
import type { FoodLine } from '@fitness/domain/schemas/food';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Figures } from '../ui/Figures';
import { Headline } from '../ui/Headline';
import { Tappable } from '../ui/Tappable';

type Props = { foods: FoodLine[] };

const MEAL_LOOKS = {
  breakfast: { icon: 'sunny', accent: 'amber' },
  lunch: { icon: 'restaurant', accent: 'green' },
  dinner: { icon: 'moon', accent: 'blue' },
  snack: { icon: 'cafe', accent: 'violet' },
} as const;

export function FoodDay({ foods }: Props): ReactElement {
  const navigation = useNavigation();
  const totals = sumNutrients(foods);
  const addButton = <Button label={t('food.title')} onPress={() => navigation.navigate('Food')} />;
  if (foods.length === 0) {
    return (
      <Blank icon="restaurant-outline" title={t('food.empty')} help={t('food.emptyHelp')}>
        {addButton}
      </Blank>
    );
  }
  return (
    <>
      <Figures
        figures={NUTRIENTS.map((name) => [
          name === 'kcal'
            ? Math.round(totals.kcal).toLocaleString()
            : t('food.grams', { count: Math.round(totals[name]) }),
          t(`food.totals.${name}`),
        ])}
      />
      {MEALS.map((meal) => {
        const served = foods.filter((food) => food.meal === meal);
        return (
          served.length > 0 && (
            <Card key={meal} style={styles.meal}>
              <Headline
                {...MEAL_LOOKS[meal]}
                title={t(`food.meals.${meal}`)}
                note={t('food.kcal', { count: Math.round(sumNutrients(served).kcal) })}
              />
              {served.map(({ clientId, name, grams, kcal }) => (
                <Tappable key={clientId} onPress={() => navigation.navigate('Food', { clientId })}>
                  <Fact
                    label={name}
                    value={`${t('food.grams', { count: grams })} · ${t('food.kcal', { count: Math.round(kcal) })}`}
                  />
                </Tappable>
              ))}
            </Card>
          )
        );
      })}
      {addButton}
    </>
  );
}

const styles = StyleSheet.create({ meal: { gap: 0, paddingBottom: space.sm } });
