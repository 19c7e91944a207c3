/** Prints one aligned line for each row, under the property names. */
export function printTable(rows: Record<string, string>[]): void {
  const [firstRow] = rows;
  if (firstRow === undefined) return console.log('None.');

  const header = Object.keys(firstRow);
  const lines = [header, ...rows.map((row) => Object.values(row).map((cell) => cell.replaceAll('\n', ' ')))];
  const widths = header.map((_, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  for (const cells of lines) {
    console.log(
      cells
        .map((cell, index) => cell.padEnd(widths[index] ?? 0))
        .join('  ')
        .trimEnd(),
    );
  }
}
