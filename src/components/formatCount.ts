/** "1 hop" or "3 hops". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}
