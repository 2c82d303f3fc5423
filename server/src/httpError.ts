import type { FastifyError, FastifyReply } from 'fastify';

/** A refusal whose message is safe to send to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly headers: Record<string, string | number>;

  constructor(statusCode: number, message: string, headers: HttpError['headers'] = {}) {
    super(message);
    this.statusCode = statusCode;
    this.headers = headers;
  }
}

/** Sets the status and headers of `reply` for `error`, and returns the message for the client. */
export function applyError(reply: FastifyReply, error: FastifyError | HttpError): string {
  if (error.statusCode === undefined) {
    reply.log.error({ err: error }, 'request failed');
    reply.code(500);
    return 'Internal server error';
  }
  if (error instanceof HttpError) reply.headers(error.headers);
  reply.code(error.statusCode);
  return error.message;
}
