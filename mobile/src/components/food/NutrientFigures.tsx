import { NUTRIENTS, type Nutrients } from '@fitness/domain/rules/nutrition';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Figures } from '../ui/Figures';

type Props = { of: Nutrients | undefined };

function figureOf(nutrients: Nutrients, name: keyof Nutrients): string {
  const count = Math.round(nutrients[name]);
  return name === 'kcal' ? count.toLocaleString() : t('food.grams', { count });
}

export function NutrientFigures({ of: nutrients }: Props): ReactElement {
  return (
    <Figures
      figures={NUTRIENTS.map((name) => [
        nutrients ? figureOf(nutrients, name) : '–',
        t(`food.totals.${name}`),
      ])}
    />
  );
}
