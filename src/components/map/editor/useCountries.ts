import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import type { Country } from '../../../lib/geo/Geodata';
import { useGeodata } from '../../../store/hooks';

const FALLBACK_COUNTRY_CODE = 'US';

/** Both are empty while the geodata asset is opening. */
export function useCountries(): { countries: Country[]; phoneCountry: Country | undefined } {
  const geodata = useGeodata();
  const [{ regionCode }] = useLocales();
  const countries = useMemo(() => geodata?.listCountries() ?? [], [geodata]);
  const findCountry = (countryCode: string | null): Country | undefined =>
    countries.find(({ code }) => code === countryCode);
  return { countries, phoneCountry: findCountry(regionCode) ?? findCountry(FALLBACK_COUNTRY_CODE) };
}
