/** The GS1 check: from the right, the digits weigh 1, 3, 1, 3… and add up to a multiple of 10. */
function checksOut(digits: string): boolean {
  return (
    [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 === 0 ? 1 : 3), 0) %
      10 ===
    0
  );
}

/** A UPC-E is a UPC-A without a run of zeros. Its seventh digit says where they were. */
function expandUpcE(code: string): string {
  const [marker = '', check = ''] = code.slice(6);
  const place = Number(marker);
  if (place <= 2) return `${code.slice(0, 3)}${marker}0000${code.slice(3, 6)}${check}`;
  if (place <= 4) return `${code.slice(0, place + 1)}00000${code.slice(place + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${marker}${check}`;
}

/**
 * The product codes that a barcode can stand for, the likeliest first; none if it is mistyped. Eight digits can be a
 * UPC-E or an EAN-8, which a scanner's `symbology` settles.
 */
export function readBarcode(text: string, symbology = ''): string[] {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return [];
  if (digits.length > 8) return [digits].filter(checksOut);
  const asUpc = /^[01]/.test(digits) && !/(ean|gtin).?8/i.test(symbology) ? [expandUpcE(digits)] : [];
  return [...asUpc, ...(/upc.?e/i.test(symbology) ? [] : [digits])].filter(checksOut);
}

/** One key for every spelling of a code. */
export function gtinOf(code: string): string {
  return code.padStart(14, '0');
}
