import { readBarcode } from '@fitness/domain/rules/barcodes';
import { useState, type ReactElement } from 'react';

import type { EntryProps } from './entryProps';
import { ProductEntry } from './ProductEntry';
import { Scanner } from './Scanner';
import { useLookUp } from '../../hooks/food/useFood';
import { t } from '../../i18n';
import { isRefusal } from '../../services/failure';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';

export function BarcodeEntry(entry: EntryProps): ReactElement {
  const lookUp = useLookUp();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [scanning, setScanning] = useState(false);
  const [asking, setAsking] = useState(false);
  const refusal = isRefusal(lookUp.error) ? lookUp.error : undefined;

  function find(code: string, symbology?: string): void {
    const isValid = readBarcode(code, symbology).length > 0;
    setScanning(false);
    setTyped(code);
    setError(isValid ? undefined : t('food.badBarcode'));
    if (isValid) lookUp.mutate({ params: { code }, query: { symbology } });
  }

  function startOver(): void {
    setAsking(false);
    lookUp.reset();
  }

  if (lookUp.variables && (lookUp.data || refusal?.problem?.code === 'not_found')) {
    const { params, query } = lookUp.variables;
    return (
      <>
        <ProductEntry {...entry} barcode={{ ...params, ...query }} known={lookUp.data} />
        <Button
          look="plain"
          label={t('food.otherBarcode')}
          onPress={entry.unsaved ? () => setAsking(true) : startOver}
        />
        {asking && (
          <ConfirmSheet
            title={t('common.discardTitle')}
            action={t('common.discard')}
            onConfirm={startOver}
            onClose={() => setAsking(false)}
          />
        )}
      </>
    );
  }

  return (
    <>
      {scanning && entry.shown ? (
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
      {lookUp.error && <Notice text={refusal?.message ?? t('food.noLookUp')} />}
      <Button label={t('food.lookUp')} busy={lookUp.isPending} onPress={() => find(typed)} />
    </>
  );
}
