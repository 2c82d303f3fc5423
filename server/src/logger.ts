import type { FastifyError, FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/**
 * Both serializers are allowlists. A URL can hold a link token, a header the device secret, and
 * the `detail` of a PostgreSQL error a row's content.
 */
export function createLoggerOptions(stream: LogStream) {
  return {
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: ({ name, code, message, stack = '' }: FastifyError) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
  };
}
