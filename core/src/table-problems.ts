/** What can be wrong in a spreadsheet. The app translates by code; `{value}` and `{limit}` are filled in. */
export const TABLE_PROBLEMS = {
  not_utf8: 'The file is not UTF-8 text. Send the .xlsx, or save it as "CSV UTF-8".',
  unreadable: 'The workbook cannot be opened. Save it again as .xlsx or as "CSV UTF-8".',
  several_sheets: 'Several sheets hold a table ({value}). Send one at a time.',
  formula_error: 'The formula in cell {value} gives an error.',
  too_wide: 'The row has more than {limit} columns.',
  broken_quotes: 'A quotation mark is not closed where its cell ends.',
  missing_column: 'No column is headed "{value}".',
  unknown_column: '"{value}" is not a known column. Correct its heading or remove it.',
  duplicate_column: 'Two columns give "{value}". Remove one.',
  extra_cell: '"{value}" is under no heading. Text with a comma needs quotation marks.',
  required: 'A value is required.',
  invalid: '"{value}" cannot be stored.',
  too_long: 'The text is longer than {limit} characters.',
  too_many: 'The list has more than {limit} entries.',
  too_small: '"{value}" is below the least allowed, {limit}.',
  too_big: '"{value}" is above the most allowed, {limit}.',
  not_whole_number: '"{value}" is not a whole number.',
  not_yes_or_no: '"{value}" is neither yes nor no.',
  amount_invalid: '"{value}" is not an amount. Write it like 19.50.',
  amount_ambiguous: '"{value}" is ambiguous. Write it with two decimals, like 1234.00 or 1.23.',
  wrong_currency: '"{value}" is in another currency.',
  unknown_direction: '"{value}" does not say whether the money came in or went out.',
  duplicate: '"{value}" is already in an earlier row.',
  unknown_sku:
    'No product has the SKU "{value}". A new one needs category, name_es, name_en, unit, price_eur and price_usd.',
  unknown_category: '"{value}" is not a category.',
  picture_missing: '"{value}" is not in the pictures folder.',
  picture_unreadable: '"{value}" is not a whole JPEG, PNG or WebP picture of an allowed size.',
} as const;

export type TableProblemCode = keyof typeof TABLE_PROBLEMS;

/** An entry of `details.rows` in an `invalid_table` refusal, where `details.total` counts them all. */
export interface TableProblem {
  /** As a spreadsheet numbers it. A problem of the whole file is at row 1. */
  row: number;
  /** The heading as the file spells it, or empty when no single column is at fault. */
  column: string;
  problem: TableProblemCode;
  cause: string;
  value?: string;
  /** For a price, in euros or dollars as the file gives it, not in cents. */
  limit?: number;
}
