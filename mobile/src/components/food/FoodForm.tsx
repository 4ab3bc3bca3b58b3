import type { FoodValues } from '@fitness/domain/schemas/food';
import type { ReactElement } from 'react';

import { ValuesForm, type SavingProps } from './ValuesForm';
import { FOOD_FORM } from '../../hooks/food/foodForms';
import { useRescaling } from '../../hooks/food/useRescaling';
import { useValuesForm } from '../../hooks/food/useValuesForm';

type Props = SavingProps<FoodValues> & { food?: FoodValues };

export function FoodForm({ food, ...saving }: Props): ReactElement {
  const { name, grams, kcal, proteinG, carbsG, fatG } = food ?? {};
  const form = useValuesForm(FOOD_FORM, { name, grams, kcal, proteinG, carbsG, fatG });
  useRescaling(form, food);
  return <ValuesForm form={form} {...saving} />;
}
