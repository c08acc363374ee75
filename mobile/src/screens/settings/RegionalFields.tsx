import { rawTimeZones } from "@vvo/tzdb";
import { formatDay, formatTime } from "@wrenhouse/domain";
import { useMemo } from "react";
import type { FieldValues } from "react-hook-form";
import type { FieldProps } from "../../components/form/Field";
import { SearchSelectField, type SearchOption } from "../../components/form/SearchSelectField";

const SAMPLE_DAY = "2027-03-24";

function describeTimeZone(name: string): SearchOption {
  const zone =
    rawTimeZones.find((entry) => entry.name === name) ??
    rawTimeZones.find((entry) => entry.group.includes(name));
  const city = name.replace(/.*\//, "").replaceAll("_", " ");
  if (!zone || city === "UTC") return { value: name, label: city, detail: "" };
  return {
    value: name,
    label: zone.alternativeName,
    detail: `${city}, ${zone.countryName}`,
    keywords: [...zone.mainCities, ...zone.group].join(" "),
  };
}

function describeLocale(locale: string): SearchOption {
  const countryName = rawTimeZones.find((zone) => locale.endsWith(`-${zone.countryCode}`))?.countryName;
  const sampleTime = formatTime(`${SAMPLE_DAY}T15:30:00Z`, { locale, timeZone: "UTC" });
  return {
    value: locale,
    label: countryName ?? "Your phone's format",
    detail: `${formatDay(SAMPLE_DAY, locale)} · ${sampleTime}`,
  };
}

export function TimeZoneField<Values extends FieldValues>(props: FieldProps<Values>) {
  const options = useMemo(() => rawTimeZones.map((zone) => describeTimeZone(zone.name)), []);
  return (
    <SearchSelectField
      {...props}
      placeholder="Search by city or country"
      options={options}
      describeValue={describeTimeZone}
    />
  );
}

export function LocaleField<Values extends FieldValues>(props: FieldProps<Values>) {
  const countryNames = new Map(rawTimeZones.map((zone) => [zone.countryCode, zone.countryName]));
  const options = [...countryNames].map(([countryCode, label]) => ({
    value: `en-${countryCode}`,
    label,
    detail: "",
  }));
  return (
    <SearchSelectField
      {...props}
      placeholder="Search by country"
      options={options}
      describeValue={describeLocale}
    />
  );
}
