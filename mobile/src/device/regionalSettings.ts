import type { RegionalSettings } from "@wrenhouse/domain";
import { getCalendars, getLocales } from "expo-localization";

export function getDeviceRegionalSettings(): RegionalSettings {
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  return {
    timeZone: getCalendars()[0].timeZone ?? "UTC",
    // The region setting decides date formats, and can differ from the region of the language.
    locale: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
  };
}
