import * as z from 'zod/mini';

export const LINK_LIFETIME_DAYS = 30;

/** The body of a successful `POST /links/{itemId}`. */
export const linkResponseSchema = z.object({
  /** Relative to the server's base URL, which the server itself does not know behind a proxy. */
  path: z.string().check(z.startsWith('/')),
  expiresAt: z.iso.datetime(),
});

export type LinkResponse = z.infer<typeof linkResponseSchema>;
