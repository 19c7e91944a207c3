// tools/geodata imports this file to write the asset, so it must not import a package.

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Modifier letters, combining accents, white space and punctuation. */
const IGNORED_CHARACTERS = /[\u02b0-\u036f\u2000-\u206f\u2212\s!-/:-@[-`{-~]/g;

/** Removes case, accents, spaces and punctuation. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Also removes the country prefix of codes such as "LV-1001" and "D-10115". */
export function createPostalKey(countryCode: string, postalCode: string): string {
  const prefix = countryCode.toLowerCase();
  return createSearchKey(postalCode).replace(new RegExp(`^(${prefix}|${prefix[0]})(?=\\d{4,}$)`), '');
}

const ZIP_PLUS_FOUR = /^(\d{5})\d{4}$/;
const BRITISH_POSTCODE = /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}$/;

/** Matches a full code in the countries for which the sources hold only its first part. */
const FULL_CODE_PATTERNS: Record<string, RegExp> = {
  AS: ZIP_PLUS_FOUR,
  CA: /^([a-z]\d[a-z])\d[a-z]\d$/,
  GB: BRITISH_POSTCODE,
  GG: BRITISH_POSTCODE,
  GU: ZIP_PLUS_FOUR,
  IE: /^([a-z]\d[\dw])[a-z\d]{4}$/,
  IM: BRITISH_POSTCODE,
  JE: BRITISH_POSTCODE,
  MP: ZIP_PLUS_FOUR,
  MT: /^([a-z]{3})\d{4}$/,
  NL: /^(\d{4})[a-z]{2}$/,
  PR: ZIP_PLUS_FOUR,
  US: ZIP_PLUS_FOUR,
  VI: ZIP_PLUS_FOUR,
};

/** The keys under which a typed code may be stored, the most specific first. */
export function listPostalKeys(countryCode: string, postalCode: string): string[] {
  const fullKey = createPostalKey(countryCode, postalCode);
  const prefixKey = FULL_CODE_PATTERNS[countryCode]?.exec(fullKey)?.[1];
  return prefixKey === undefined ? [fullKey] : [fullKey, prefixKey];
}
