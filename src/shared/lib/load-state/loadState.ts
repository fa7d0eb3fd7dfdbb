export type LoadState<Data> =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; onRetry: () => void }
  | { status: 'ready'; data: Data };

interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Data wins over an error, so that a failed refresh keeps the content. */
export function getLoadState<Data>({ data, error, refetch }: QueryResult<Data>): LoadState<Data> {
  if (data !== undefined) return { status: 'ready', data };
  return error ? { status: 'error', error, onRetry: () => refetch() } : { status: 'loading' };
}
