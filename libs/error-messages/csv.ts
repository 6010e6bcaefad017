export const csvErrorMessages: Record<string, string> = {
  not_utf8:
    "This file isn't UTF-8 text. Open it in your spreadsheet app and save it as “CSV UTF-8”.",
  misplaced_quote: "A quotation mark is missing or out of place.",
  csv_too_large: "This file is over the limit of 30 MB. Split it into smaller files.",
  too_many_rows: "This file is over the limit of 50,000 rows. Split it into smaller files.",
  too_many_rates: "This file is over the limit of 300,000 rates. Split it into smaller files.",
  file_empty: "This file is empty.",
  header_missing: "This file has no header row. Add a first row that names each column.",
  ambiguous_format: "This file's dates or numbers can be read in two ways. Choose their format.",
  invalid_columns: "The columns don't match this file. Choose the file again.",
  export_too_large: "That's more than 50,000 rows. Choose a shorter period or add a filter.",
  owed_amount_changed: "The amounts owed have just changed. Check them and try again.",
  lock_date_in_future: "Choose today or an earlier date.",
};
