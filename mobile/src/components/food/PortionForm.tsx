import type { Nutrients } from '@fitness/domain/rules/nutrition';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { NutrientFigures } from './NutrientFigures';
import { ValuesForm, type SavingProps } from './ValuesForm';
import { PORTION_FORM } from '../../hooks/food/foodForms';
import { useValuesForm } from '../../hooks/food/useValuesForm';

type Props = SavingProps<Nutrients & { grams: number }> & {
  start?: number;
  nutrientsIn: (grams: number) => Nutrients;
};

export function PortionForm({ start, nutrientsIn, onSave, ...saving }: Props): ReactElement {
  const form = useValuesForm(PORTION_FORM, { grams: start });
  const typed = PORTION_FORM.safeParse(useWatch({ control: form.control })).data;
  return (
    <ValuesForm form={form} onSave={({ grams }) => onSave({ grams, ...nutrientsIn(grams) })} {...saving}>
      <NutrientFigures of={typed && nutrientsIn(typed.grams)} />
    </ValuesForm>
  );
}
