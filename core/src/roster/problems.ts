/** Why a row of a roster was skipped. */
export const ROW_PROBLEMS = [
  'name_missing',
  'name_too_long',
  'name_garbled',
  'aadhaar',
  'phone_missing',
  'bad_phone',
  'two_phones',
  'phone_exponent',
  'unknown_role',
  'block_missing',
  'bad_block',
  'flat_missing',
  'bad_flat',
  'flat_is_date',
  'owner_of_rented_flat',
  'owner_lives_here',
  'tenant_lives_here',
  'removed_earlier',
] as const;
export type RowProblem = (typeof ROW_PROBLEMS)[number];

/** Why a whole file was refused, with the HTTP status. Those about a column name it in `column`. */
export const FILE_REFUSALS = {
  missing_column: 422,
  too_many_rows: 422,
  unreadable_file: 422,
  empty_file: 422,
  no_header: 422,
  repeated_column: 422,
  unclosed_quote: 422,
} as const;
