import { useMe } from "./use-me";

/** The company's region, in which national phone numbers are read and written. */
export function useRegionCode(): string {
  return useMe().data?.companySettings.regionCode ?? "";
}
