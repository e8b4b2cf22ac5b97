export interface LocaleSettings {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

// Unicode CLDR week data. Hermes has no Intl.Locale week information.
const COUNTRIES_BY_FIRST_WEEKDAY = {
  0: 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
};
const MONDAY = 1;

export function getFirstWeekday(countryCode: string): number {
  const entry = Object.entries(COUNTRIES_BY_FIRST_WEEKDAY).find(
    ([, countries]) => countries.split(' ').includes(countryCode),
  );
  return entry ? Number(entry[0]) : MONDAY;
}
