import { MEALS } from '@fitness/domain/rules/kinds';
import { sumNutrients } from '@fitness/domain/rules/nutrition';
import type { FoodLine } from '@fitness/domain/schemas/food';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FoodRow } from './FoodRow';
import { NutrientFigures } from './NutrientFigures';
import { t } from '../../i18n';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';

type Props = { foods: FoodLine[] };

const MEAL_LOOKS = {
  breakfast: { icon: 'sunny', accent: 'amber' },
  lunch: { icon: 'restaurant', accent: 'green' },
  dinner: { icon: 'moon', accent: 'blue' },
  snack: { icon: 'cafe', accent: 'violet' },
} as const;

export function FoodDay({ foods }: Props): ReactElement {
  const navigation = useNavigation();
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
      <NutrientFigures of={sumNutrients(foods)} />
      {MEALS.map((meal) => {
        const served = foods.filter((food) => food.meal === meal);
        return (
          served.length > 0 && (
            <Card key={meal}>
              <Headline
                {...MEAL_LOOKS[meal]}
                title={t(`food.meals.${meal}`)}
                note={t('food.kcal', { count: Math.round(sumNutrients(served).kcal) })}
              />
              {served.map((food) => (
                <FoodRow key={food.clientId} food={food} />
              ))}
            </Card>
          )
        );
      })}
      {addButton}
    </>
  );
}
