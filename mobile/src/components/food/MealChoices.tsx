import { MEALS, type Meal } from '@fitness/domain/rules/kinds';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { ChipRow } from '../ui/ChipRow';
import { Choices } from '../ui/Choices';

type Props = { value: Meal; onChange: (meal: Meal) => void };

export function MealChoices({ value, onChange }: Props): ReactElement {
  return (
    <ChipRow>
      <Choices values={MEALS} value={value} labelOf={(meal) => t(`food.meals.${meal}`)} onChange={onChange} />
    </ChipRow>
  );
}
