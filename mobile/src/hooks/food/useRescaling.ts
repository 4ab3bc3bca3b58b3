import { NUTRIENTS, resized } from '@fitness/domain/rules/nutrition';
import type { FoodValues } from '@fitness/domain/schemas/food';
import { useEffect } from 'react';

import { PORTION_FORM } from './foodForms';
import type { ValuesFormState } from './useValuesForm';

/** Keeps a food's calories and macros in step with its weight, except those that the member has typed over. */
export function useRescaling({ subscribe, setValue }: ValuesFormState<FoodValues>, food?: FoodValues): void {
  useEffect(() => {
    if (!food) return;
    const typedOver = new Set<string | undefined>();
    return subscribe({
      formState: { values: true },
      callback({ name, type, values }) {
        if (type !== 'change') return;
        typedOver.add(name);
        const portion = name === 'grams' && PORTION_FORM.safeParse(values).data;
        if (!portion) return;
        const scaled = resized(food, portion.grams);
        for (const nutrient of NUTRIENTS.filter((field) => !typedOver.has(field)))
          setValue(nutrient, String(scaled[nutrient]), { shouldDirty: true });
      },
    });
  }, [food, setValue, subscribe]);
}
