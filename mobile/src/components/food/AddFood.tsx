import type { Meal } from '@fitness/domain/rules/kinds';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarcodeEntry } from './BarcodeEntry';
import { ManualEntry } from './ManualEntry';
import { MealChoices } from './MealChoices';
import { PhotoEntry } from './PhotoEntry';
import { useReturnToLog } from '../../hooks/food/useReturnToLog';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { DiscardGuard } from '../ui/DiscardGuard';
import { Segments } from '../ui/Segments';

const ENTRIES = { manual: ManualEntry, barcode: BarcodeEntry, photo: PhotoEntry };
type Method = keyof typeof ENTRIES;
const METHODS = Object.keys(ENTRIES) as Method[];

function mealAt(hour: number): Meal {
  return hour < 11 ? 'breakfast' : hour < 15 ? 'lunch' : hour < 17 ? 'snack' : 'dinner';
}

export function AddFood(): ReactElement {
  const leave = useReturnToLog();
  const [meal, setMeal] = useState(() => mealAt(new Date().getHours()));
  const [shown, setShown] = useState<Method>('manual');
  const [drafts, setDrafts] = useState({ manual: false, barcode: false, photo: false });
  const [rounds, setRounds] = useState({ manual: 0, barcode: 0, photo: 0 });
  const setDraft = (method: Method, unsaved: boolean): void =>
    setDrafts((others) => ({ ...others, [method]: unsaved }));

  /** Another method's draft can hold the member here, so the finished one is emptied: it can't be saved again. */
  function finish(method: Method): void {
    setRounds((others) => ({ ...others, [method]: others[method] + 1 }));
    setDraft(method, false);
    setShown(METHODS.find((other) => other !== method && drafts[other]) ?? method);
    leave();
  }

  return (
    <>
      <Segments
        values={METHODS}
        value={shown}
        labelOf={(value) => t(`food.methods.${value}`)}
        onChange={setShown}
      />
      <MealChoices value={meal} onChange={setMeal} />
      {METHODS.map((method) => {
        const Entry = ENTRIES[method];
        return (
          // Hidden, not removed, so that a look at another method loses nothing.
          <View key={`${method}-${rounds[method]}`} style={method === shown ? styles.shown : styles.hidden}>
            <Entry
              meal={meal}
              shown={method === shown}
              unsaved={drafts[method]}
              onDraft={(unsaved) => setDraft(method, unsaved)}
              onDone={() => finish(method)}
            />
          </View>
        );
      })}
      <DiscardGuard unsaved={METHODS.some((method) => drafts[method])} />
    </>
  );
}

const styles = StyleSheet.create({ shown: { gap: space.md }, hidden: { display: 'none' } });
