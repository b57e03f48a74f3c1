import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { formatTimeZoneCity } from '../../utils/time';

// Hermes has no `Intl.supportedValuesOf`, so the list is bundled.
export type TimeZoneEntry = (typeof timeZones)[number];

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('_', ' ')
    .toLowerCase();
}

/** An entry also stands for the aliases in its `group`, such as Asia/Calcutta. */
export function findTimeZone(name: string): TimeZoneEntry | undefined {
  return (
    timeZones.find(zone => zone.name === name) ??
    timeZones.find(zone => zone.group.includes(name))
  );
}

/** Returns "Chicago (Central Time)". */
export function formatTimeZone(name: string): string {
  const zone = findTimeZone(name);
  const city = formatTimeZoneCity(name);
  return zone ? `${city} (${zone.alternativeName})` : city;
}

/** Matches cities, countries and zone names. The zones of `selectedName`'s country come first. */
export function searchTimeZones(
  query: string,
  selectedName: string,
): TimeZoneEntry[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const selectedZone = findTimeZone(selectedName);
  const getRank = (zone: TimeZoneEntry) =>
    Number(zone === selectedZone) +
    Number(zone.countryCode === selectedZone?.countryCode);

  return timeZones
    .filter(({ group, mainCities, countryName, alternativeName }) => {
      const text = normalizeSearchText(
        [...group, ...mainCities, countryName, alternativeName].join(' '),
      );
      return words.every(word => text.includes(word));
    })
    .sort((left, right) => getRank(right) - getRank(left));
}
