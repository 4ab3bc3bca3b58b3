import { dayOf } from '@fitness/domain/rules/days';
import type { Meal } from '@fitness/domain/rules/kinds';
import type { FoodLine, FoodValues } from '@fitness/domain/schemas/food';
import { randomUUID } from 'expo-crypto';

import { t } from '../../i18n';
import { announce } from '../../services/toasts';
import { useProfile } from '../accounts/useProfile';
import { useQueueWrite } from '../progress/useOutbox';
import { useAction, type Action } from '../useApi';

type Served = FoodValues & { meal: Meal };

/** Each works offline, and resolves to whether it was stored. */
interface FoodActions {
  add(food: Served & Pick<FoodLine, 'method' | 'productCode'>): Promise<boolean>;
  edit(entry: FoodLine, food: Served): Promise<boolean>;
  remove(entry: FoodLine): Promise<boolean>;
}

export function useFoodActions(): FoodActions {
  const queue = useQueueWrite();
  const zone = useProfile().data?.timezone ?? 'UTC';
  return {
    async add(food) {
      const [clientId, occurredAt] = [randomUUID(), new Date().toISOString()];
      const entry = { ...food, clientId, date: dayOf(occurredAt, zone) };
      const stored = await queue({
        route: 'POST /food',
        sent: { body: { ...food, clientId, occurredAt } },
        label: food.name,
        change: { type: 'food', entry },
      });
      if (stored) announce('success', t('food.logged', { name: food.name }));
      return stored;
    },
    edit: (entry, food) =>
      queue({
        route: 'PUT /food/:clientId',
        sent: { params: { clientId: entry.clientId }, body: food },
        label: food.name,
        change: { type: 'food', entry: { ...entry, ...food } },
      }),
    remove: ({ clientId, name }) =>
      queue({
        route: 'DELETE /food/:clientId',
        sent: { params: { clientId } },
        label: t('outbox.remove', { title: name }),
        change: { type: 'deleteFood', clientId },
      }),
  };
}

export const useLookUp = (): Action<'GET /products/:code'> => useAction('GET /products/:code', []);
export const useSaveProduct = (): Action<'POST /products'> => useAction('POST /products', []);
export const useEstimate = (): Action<'POST /food/estimate'> => useAction('POST /food/estimate', []);
