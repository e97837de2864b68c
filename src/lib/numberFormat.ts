const numberFormat = new Intl.NumberFormat("en-US");

/** Example: "1,486". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Examples: "1 row", "1,486 rows". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
