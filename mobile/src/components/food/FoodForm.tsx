import type { FoodValues } from '@fitness/domain/schemas/food';
import type { ComponentProps, ReactElement } from 'react';

import { ValuesForm } from './ValuesForm';
import { FOOD_FORM } from '../../hooks/food/foodForms';

type Props = Pick<ComponentProps<typeof ValuesForm<FoodValues>>, 'onSave' | 'onSaved'> & {
  food?: FoodValues;
};

export function FoodForm({ food, ...handlers }: Props): ReactElement {
  const { name = '', grams = '', kcal = '', proteinG = '', carbsG = '', fatG = '' } = food ?? {};
  return (
    <ValuesForm schema={FOOD_FORM} start={{ name, grams, kcal, proteinG, carbsG, fatG }} {...handlers} />
  );
}
