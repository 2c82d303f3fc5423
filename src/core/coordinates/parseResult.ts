/** `error` is written for users. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; error: string };
