import { resized } from '@fitness/domain/rules/nutrition';
import type { FoodLine } from '@fitness/domain/schemas/food';
import { useState, type ReactElement } from 'react';

import { FoodForm } from './FoodForm';
import { MealChoices } from './MealChoices';
import { PortionForm } from './PortionForm';
import { useFoodActions } from '../../hooks/food/useFood';
import { useReturnToLog } from '../../hooks/food/useReturnToLog';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Text } from '../ui/Text';

type Props = { entry: FoodLine };

export function EditFood({ entry }: Props): ReactElement {
  const { edit, remove } = useFoodActions();
  const leave = useReturnToLog();
  const [meal, setMeal] = useState(entry.meal);
  const [typed, setTyped] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [finished, setFinished] = useState(false);

  function finish(): void {
    setFinished(true);
    leave();
  }

  async function confirmDelete(): Promise<void> {
    setDeleting(false);
    if (await remove(entry)) finish();
  }

  const saving = { disabled: finished, onDraft: setTyped, onSaved: finish };
  return (
    <>
      <MealChoices value={meal} onChange={setMeal} />
      {entry.method === 'barcode' ? (
        <>
          <Text variant="heading">{entry.name}</Text>
          <PortionForm
            {...saving}
            start={entry.grams}
            nutrientsIn={(grams) => resized(entry, grams)}
            onSave={(portion) => edit(entry, { ...portion, meal, name: entry.name })}
          />
        </>
      ) : (
        <FoodForm {...saving} food={entry} onSave={(values) => edit(entry, { ...values, meal })} />
      )}
      <Button look="danger" label={t('food.delete')} disabled={finished} onPress={() => setDeleting(true)} />
      {deleting && (
        <ConfirmSheet
          title={t('food.deleteTitle', { name: entry.name })}
          action={t('food.delete')}
          onConfirm={confirmDelete}
          onClose={() => setDeleting(false)}
        />
      )}
      <DiscardGuard unsaved={!finished && (typed || meal !== entry.meal)} />
    </>
  );
}
