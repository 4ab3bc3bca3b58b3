import type { Product } from '@fitness/domain/schemas/food';
import type { ReactElement } from 'react';
import type { z } from 'zod';

import { ValuesForm, type SavingProps } from './ValuesForm';
import { PRODUCT_FORM } from '../../hooks/food/foodForms';
import { useValuesForm } from '../../hooks/food/useValuesForm';
import { t } from '../../i18n';

type Props = SavingProps<z.infer<typeof PRODUCT_FORM>> & { product?: Product };

export function ProductForm({ product, ...saving }: Props): ReactElement {
  const { name, kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g } = product ?? {};
  const form = useValuesForm(PRODUCT_FORM, { name, kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g });
  return <ValuesForm form={form} action={t('food.saveProduct')} {...saving} />;
}
