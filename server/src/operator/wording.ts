const LONGEST_QUOTE = 60;

/** One line that cannot move the cursor, recolour the terminal or reverse what follows it. */
export function printable(text: string): string {
  return text.replace(/[\t-\r\p{Zl}\p{Zp}]/gu, ' ').replace(/[\p{Cc}\p{Bidi_Control}]/gu, '\ufffd');
}

export function quoted(text: string): string {
  return `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;
}

export function inColumns(rows: (string | number)[][]): string[] {
  const widths: number[] = [];
  for (const row of rows)
    row.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 0, String(cell).length)));
  return rows.map((row) =>
    row
      .map((cell, at) => String(cell).padEnd(widths[at]!))
      .join('  ')
      .trimEnd(),
  );
}
