const ERROR_CODES_BY_CAUSE = {
  empty_file: 'unreadable_file',
  web_page: 'unreadable_file',
  other_format: 'unreadable_file',
  unsupported_encoding: 'unreadable_file',
  truncated: 'unreadable_file',
  malformed_xml: 'unreadable_file',
  doctype_entities: 'unreadable_file',
  nesting_too_deep: 'unreadable_file',
  element_too_large: 'unreadable_file',
  no_track: 'no_track',
  too_many_points: 'too_many_points',
  too_many_waypoints: 'too_many_points',
  file_too_large: 'file_too_large',
} as const;

/** Selects the explanation that the rider sees. */
export type FileErrorCause = keyof typeof ERROR_CODES_BY_CAUSE;
export type FileErrorCode = (typeof ERROR_CODES_BY_CAUSE)[FileErrorCause];

export class FileError extends Error {
  readonly code: FileErrorCode;
  override readonly cause: FileErrorCause;

  constructor(cause: FileErrorCause, message: string) {
    super(message);
    this.code = ERROR_CODES_BY_CAUSE[cause];
    this.cause = cause;
  }
}
