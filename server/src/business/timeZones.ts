/** Intl lists these zones under former city names, which people no longer search for. */
const CURRENT_ZONE_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

export function listTimeZones(): string[] {
  const names = Intl.supportedValuesOf('timeZone').map(name => CURRENT_ZONE_NAMES[name] ?? name);
  return [...new Set([...names, 'UTC'])].sort();
}
