import { isTimeZone } from '@paintjar/core';
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { deviceTimeZone } from '../../../i18n';
import { listOptions, type SearchOption } from './searchOptions';

const zonesByAlias = new Map<string, RawTimeZone>(
  rawTimeZones.flatMap((zone) => zone.group.map((alias) => [alias, zone] as const)),
);

/** Returns "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Hermes rejects some valid IANA names, so this falls back to an equivalent name that it accepts. */
export function resolveTimeZone(timeZone: string): string {
  return [timeZone, ...(zonesByAlias.get(timeZone)?.group ?? [])].find(isTimeZone) ?? timeZone;
}

export function listTimeZoneOptions(selectedTimeZone: string): SearchOption[] {
  const timeZones = [...rawTimeZones.map(({ name }) => name), 'UTC'];
  return listOptions([selectedTimeZone, deviceTimeZone()], timeZones, (timeZone) => {
    const zone = zonesByAlias.get(timeZone);
    return {
      value: timeZone,
      title: getTimeZoneCity(timeZone),
      detail: zone ? `${zone.countryName} · ${zone.alternativeName}` : '',
      keywords: zone ? [...zone.mainCities, ...zone.group, zone.abbreviation] : [],
    };
  });
}
