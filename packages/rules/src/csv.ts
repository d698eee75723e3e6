import Papa from "papaparse";

export type CsvRow = (string | number)[];

/** Without it, Excel reads a file in the computer's own code page, not as UTF-8. */
export const BYTE_ORDER_MARK = "\uFEFF";

const LINE_END = "\r\n";

// papaparse's own pattern misses text with a line break, leading spaces and full-width signs.
const STARTS_A_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** Whole lines, so that a long file can be written in parts. Text never becomes a formula. */
export function csvLines(rows: CsvRow[]): string {
  if (rows.length === 0) return "";
  const options = { quotes: true, newline: LINE_END, escapeFormulae: STARTS_A_FORMULA };
  return Papa.unparse(rows, options) + LINE_END;
}
