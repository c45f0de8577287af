import countryNames from './countryNames.generated.json';

/** Generated at build time, because Hermes has no `Intl.DisplayNames`. */
const COUNTRY_NAMES: Record<string, string | undefined> = countryNames;

/** Returns the English name for an ISO 3166-1 alpha-2 `code`, or `code` itself if it is unknown. */
export function getCountryName(code: string): string {
  return COUNTRY_NAMES[code] ?? code;
}

/** Returns "GB" for "en-GB", or null if `locale` has no country subtag. */
export function getLocaleCountry(locale: string): string | null {
  return /-([A-Z]{2})\b/.exec(locale)?.[1] ?? null;
}
