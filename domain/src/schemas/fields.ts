import { z } from 'zod';

import { COUNTRY_NAMES } from '../rules/countries.ts';
import { isTimeZone } from '../rules/days.ts';

export const PAGE_SIZE = 30;

// Answers use these unchecked forms: the server wrote the values itself.
export const id = z.string();
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });

export const idInput = z.string().min(1).max(100);
export const clientId = idInput.describe(
  'Chosen by the caller. Sending the same request again changes nothing.',
);

const isThisCentury = (text: string): boolean => /^2[01]\d\d-/.test(text);

export const dayInput = z.iso
  .date('Write the date as YYYY-MM-DD')
  .refine(isThisCentury, 'The year must be from 2000 to 2199');

export const instantInput = z.iso
  .datetime({ offset: true, error: 'Write the time in ISO 8601, with its zone', abort: true })
  .refine(isThisCentury, { error: 'The year must be from 2000 to 2199', abort: true })
  .overwrite((text) => new Date(text).toISOString());

export const timeZoneInput = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Not a known time zone, such as Europe/Paris');

function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .min(min, min === 1 ? 'This is required' : `Use at least ${min} characters`)
    .max(max, `Use at most ${max.toLocaleString('en')} characters`);
}

/** One line of a person's text. */
export function line(min: number, max: number): z.ZodString {
  return text(min, max).refine(
    (typed) => !/[\p{Cc}\p{Cs}]/u.test(typed),
    'Remove line breaks and control characters',
  );
}

/** A person's text that may run over several lines. */
export function paragraph(min: number, max: number): z.ZodString {
  return text(min, max).refine(
    (typed) => !/(?![\t\r\n])[\p{Cc}\p{Cs}]/u.test(typed),
    'Remove control characters',
  );
}

export const searchText = z.string().max(200);

export const pageQuery = z.object({ cursor: z.string().max(500).optional() });

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** An RFC 9457 problem detail. Some codes add members of their own, such as `shortfall`. */
export const problem = z.looseObject({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type ProblemDetail = z.infer<typeof problem>;

export const countryInput = z
  .string()
  .toUpperCase()
  .refine((code) => Object.hasOwn(COUNTRY_NAMES, code), 'Use a two-letter country code, such as US');

export const flagInput = z.union([z.boolean(), z.stringbool()]);

export const MAX_PICTURE_BYTES = 10 * 1024 * 1024;

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Write the time as HH:mm');
