import { gtinOf, readBarcode } from '@fitness/domain/rules/barcodes';
import type { Body } from '@fitness/domain/schemas/api';
import type { Product } from '@fitness/domain/schemas/food';
import { eq } from 'drizzle-orm';

import { found, invalid } from '../../core/errors.ts';
import { products } from '../../models/food.ts';
import type { Context, MemberContext } from '../context.ts';

function codesOf(text: string, symbology: string | undefined): [string, ...string[]] {
  const [first, ...others] = readBarcode(text, symbology);
  if (!first) throw invalid({ field: 'code', message: 'Not a barcode. Check its 8, 12, 13 or 14 digits.' });
  return [first, ...others];
}

export function findProduct({ db }: Context, text: string, symbology?: string): Product {
  const matches = codesOf(text, symbology).map((code) =>
    db
      .select()
      .from(products)
      .where(eq(products.gtin, gtinOf(code)))
      .get(),
  );
  return found(matches.find(Boolean), 'product');
}

export function saveProduct(
  ctx: MemberContext,
  { code: text, symbology, ...values }: Body<'POST /products'>,
): Product {
  const [code] = codesOf(text, symbology);
  ctx.db
    .insert(products)
    .values({ ...values, code, gtin: gtinOf(code), addedBy: ctx.userId })
    .onConflictDoUpdate({ target: products.gtin, set: values, setWhere: eq(products.addedBy, ctx.userId) })
    .run();
  return findProduct(ctx, text, symbology);
}
