import { readBarcode } from '@fitness/domain/rules/barcodes';
import type { Meal } from '@fitness/domain/rules/kinds';
import { portionOf } from '@fitness/domain/rules/nutrition';
import { useState, type ReactElement } from 'react';

import { Scanner } from './Scanner';
import { ValuesForm } from './ValuesForm';
import { PORTION_FORM, PRODUCT_FORM } from '../../hooks/food/foodForms';
import { useFoodActions, useLookUp, useSaveProduct } from '../../hooks/food/useFood';
import { t } from '../../i18n';
import { isRefusal } from '../../services/failure';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Field } from '../ui/Field';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';

export type EntryProps = { meal: Meal; onDone: () => void };

const BLANK_LABEL = { name: '', kcalPer100g: '', proteinPer100g: '', carbsPer100g: '', fatPer100g: '' };

export function BarcodeEntry({ meal, onDone }: EntryProps): ReactElement {
  const { add } = useFoodActions();
  const lookUp = useLookUp();
  const create = useSaveProduct();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [scanning, setScanning] = useState(false);

  function find(code: string, symbology?: string): void {
    const isValid = readBarcode(code, symbology).length > 0;
    setScanning(false);
    setTyped(code);
    setError(isValid ? undefined : t('food.badBarcode'));
    if (isValid) lookUp.mutate({ params: { code }, query: { symbology } });
  }

  const product = create.data ?? lookUp.data;
  if (product) {
    const { name, code } = product;
    const save = ({ grams }: { grams: number }): Promise<boolean> =>
      add({ meal, name, grams, ...portionOf(product, grams), method: 'barcode', productCode: code });
    return (
      <>
        <Card>
          <Headline
            icon="barcode"
            accent="green"
            title={name}
            note={t('food.per100g', { kcal: t('food.kcal', { count: product.kcalPer100g }) })}
          />
        </Card>
        <ValuesForm key={code} schema={PORTION_FORM} start={{ grams: '' }} onSave={save} onSaved={onDone} />
      </>
    );
  }

  if (isRefusal(lookUp.error) && lookUp.error.problem?.code === 'not_found') {
    const barcode = { code: typed, symbology: lookUp.variables?.query?.symbology };
    return (
      <>
        <Notice accent="blue" icon="information-circle" text={t('food.unknown', barcode)} />
        <ValuesForm
          schema={PRODUCT_FORM}
          start={BLANK_LABEL}
          action={t('food.saveProduct')}
          onSave={(values) =>
            create.mutateAsync({ body: { ...values, ...barcode } }).then(Boolean, () => false)
          }
          onSaved={lookUp.reset}
        >
          <Failure of={create} />
        </ValuesForm>
      </>
    );
  }

  return (
    <>
      {scanning ? (
        <Scanner onScanned={find} />
      ) : (
        <Button look="soft" label={t('food.scan')} onPress={() => setScanning(true)} />
      )}
      <Field
        label={t('food.barcode')}
        inputMode="numeric"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => find(typed)}
      />
      <Failure of={lookUp} />
      <Button label={t('food.lookUp')} busy={lookUp.isPending} onPress={() => find(typed)} />
    </>
  );
}
