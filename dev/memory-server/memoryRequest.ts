export interface MemoryRequest {
  /** The values of the `:name` parts of the pattern. */
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

/** Returns the JSON body, or undefined for status 204. */
export type RequestHandler = (request: MemoryRequest) => unknown;

/** Handlers by method and path pattern, such as `GET /tracks/:id`. */
export type RequestHandlers = Record<string, RequestHandler>;

/** A handler throws it to respond with the error envelope. */
export class MemoryServerError extends Error {
  constructor(
    readonly status: number,
    readonly code: string
  ) {
    super(`The in-memory server responded with status=${status} code=${code}`);
  }
}
