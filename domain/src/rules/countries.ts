import names from 'countries-list/minimal/countries.en.min.json' with { type: 'json' };

/** English names by ISO 3166 code. Hermes has no `Intl.DisplayNames`. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = names;

/** What people type in place of the name. */
export const OTHER_COUNTRY_NAMES: Readonly<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  US: 'USA America',
};
