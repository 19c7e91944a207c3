/** Inserts no-break spaces, so that a line never ends between the parts of "5 km" or "9:38 AM". */
export function bindUnitsToNumbers(text: string): string {
  return text.replace(/(\d) (?=(?:km|m|h|min|s|AM|PM)\b)/g, '$1\u00A0');
}
