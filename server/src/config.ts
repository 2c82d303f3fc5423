import * as z from 'zod/mini';

export const BYTES_PER_MB = 1024 * 1024;

function createIntegerSchema(defaultValue: number, min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  const integerSchema = z.int(error).check(z.gte(min, error), z.lte(max, error));
  return z._default(z.pipe(z.coerce.number(error), integerSchema), defaultValue);
}

const DATABASE_URL_ERROR =
  'must be set to a PostgreSQL address, such as postgres://user:password@localhost:5432/database';

const configSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_URL_ERROR)
    .check(z.regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR)),
  HOST: z._default(z.string(), '0.0.0.0'),
  PORT: createIntegerSchema(3000, 0, 65_535),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXIES: z.optional(z.string()),
  MAX_FILE_MB: createIntegerSchema(20, 1, 64),
  MAX_DEVICE_MB: createIntegerSchema(2048, 1, 1_000_000),
  MAX_DEVICE_FILES: createIntegerSchema(20_000, 1, 1_000_000),
  DEVICE_REQUESTS_PER_MINUTE: createIntegerSchema(1200, 1, 1_000_000),
  ADDRESS_REQUESTS_PER_MINUTE: createIntegerSchema(6000, 1, 1_000_000),
  ADDRESS_UPLOAD_MB_PER_DAY: createIntegerSchema(10_240, 1, 1_000_000),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as not set. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'),
  );
}
