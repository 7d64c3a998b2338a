import { isSupportedCountry, type CountryCode } from "libphonenumber-js/min";

/** Returns undefined for an unknown region, in which only international numbers parse. */
export function getCountryCode(regionCode: string): CountryCode | undefined {
  return isSupportedCountry(regionCode) ? regionCode : undefined;
}
