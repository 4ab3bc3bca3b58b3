import type { ReactElement } from 'react';

import type { EntryProps } from './entryProps';
import { FoodForm } from './FoodForm';
import { useFoodActions } from '../../hooks/food/useFood';

export function ManualEntry({ meal, onDraft, onDone }: EntryProps): ReactElement {
  const { add } = useFoodActions();
  return (
    <FoodForm
      onDraft={onDraft}
      onSave={(values) => add({ ...values, meal, method: 'manual', productCode: null })}
      onSaved={onDone}
    />
  );
}
