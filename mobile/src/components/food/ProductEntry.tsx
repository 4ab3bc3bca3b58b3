import { portionOf } from '@fitness/domain/rules/nutrition';
import type { Product } from '@fitness/domain/schemas/food';
import { useState, type ReactElement } from 'react';

import type { EntryProps } from './entryProps';
import { PortionForm } from './PortionForm';
import { ProductForm } from './ProductForm';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useFoodActions, useSaveProduct } from '../../hooks/food/useFood';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';

type Barcode = { code: string; symbology?: string };
type Props = EntryProps & { barcode: Barcode; known: Product | undefined };

// A product's own code has eight digits only as an EAN-8: a UPC-E is stored in full.
const barcodeOf = ({ code }: Product): Barcode => ({
  code,
  symbology: code.length === 8 ? 'ean8' : undefined,
});

/** A barcode's label, where it is new or its author corrects it, and then the portion. */
export function ProductEntry({ barcode, known, meal, onDraft, onDone }: Props): ReactElement {
  const { userId } = useAccount();
  const { add } = useFoodActions();
  const save = useSaveProduct();
  const [product, setProduct] = useState(known);
  const [correcting, setCorrecting] = useState(false);

  if (!product || correcting) {
    const target = product ? barcodeOf(product) : barcode;
    return (
      <>
        <Notice
          accent="blue"
          icon="information-circle"
          text={product ? t('food.correcting') : t('food.unknown', { code: barcode.code })}
        />
        <ProductForm
          product={product}
          onDraft={onDraft}
          onSave={(values) =>
            save
              .mutateAsync({ body: { ...values, ...target } }, { onSuccess: (saved) => setProduct(saved) })
              .then(Boolean, () => false)
          }
          onSaved={() => setCorrecting(false)}
        >
          <Failure of={save} />
        </ProductForm>
      </>
    );
  }

  const { name, code, kcalPer100g, addedBy } = product;
  return (
    <>
      <Card>
        <Headline
          icon="barcode"
          accent="green"
          title={name}
          note={t('food.per100g', { kcal: t('food.kcal', { count: kcalPer100g }) })}
        />
        {addedBy === userId && (
          <Button look="soft" label={t('food.correct')} onPress={() => setCorrecting(true)} />
        )}
      </Card>
      <PortionForm
        nutrientsIn={(grams) => portionOf(product, grams)}
        onDraft={onDraft}
        onSave={(portion) => add({ ...portion, meal, name, method: 'barcode', productCode: code })}
        onSaved={onDone}
      />
    </>
  );
}
