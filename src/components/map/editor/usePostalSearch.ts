import { useEffect, useState } from 'react';
import type { Country } from '../../../lib/geo/Geodata';
import { useGeodata } from '../../../store/hooks';
import { createPostalSelection } from './selection';
import type { Selection } from './selection';

/** A code is looked up at each keystroke, but a miss is reported only after this pause. */
const ERROR_DELAY_MS = 1500;

export interface PostalSearch {
  country: Country | undefined;
  text: string;
  /** The text is not empty and matches no code. */
  isUnresolved: boolean;
  isErrorVisible: boolean;
  setCountry(country: Country): void;
  setText(text: string): void;
  showError(): void;
}

export function usePostalSearch(
  defaultCountry: Country | undefined,
  onSelect: (selection: Selection) => void,
): PostalSearch {
  const geodata = useGeodata();
  const [query, setQuery] = useState<{ country?: Country; text: string; isUnresolved?: boolean }>({
    text: '',
  });
  const [reportedQuery, setReportedQuery] = useState<typeof query>();
  const { country = defaultCountry, text, isUnresolved = false } = query;

  useEffect(() => {
    if (!query.isUnresolved) {
      return undefined;
    }
    const timer = setTimeout(() => setReportedQuery(query), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  function searchPostalCode(nextCountry: Country | undefined, nextText: string): void {
    const postalArea = nextCountry && geodata?.findPostalCode(nextCountry.code, nextText);
    setQuery({ country: nextCountry, text: nextText, isUnresolved: !postalArea && nextText.trim() !== '' });
    if (postalArea) {
      onSelect(createPostalSelection(postalArea));
    }
  }

  return {
    country,
    text,
    isUnresolved,
    isErrorVisible: isUnresolved && reportedQuery === query,
    setCountry: (nextCountry) => searchPostalCode(nextCountry, nextCountry.postalCodeFormat ? text : ''),
    setText: (nextText) => searchPostalCode(country, nextText),
    showError: () => setReportedQuery(query),
  };
}
