import names from 'countries-list/minimal/countries.en.min.json' with { type: 'json' };

/** English names by ISO 3166 code. Hermes has no `Intl.DisplayNames`. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = names;
