import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config';
import { HttpError } from '../httpError';

const MINUTE_S = 60;
const DAY_S = 24 * 60 * 60;
/** A row takes space even when its file is empty. */
const ROW_OVERHEAD_KB = 4;

/** One subscriber controls a whole IPv6 /64, so that is the unit which is limited. */
function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}

/** Returns a function that adds to a counter shared by all instances, and throws 429 past `limit`. */
function createCounter(pool: pg.Pool, name: string, limit: number, windowS: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowS,
    // Once past the limit, a client is refused without a query.
    inMemoryBlockOnConsumed: limit + 1,
  });
  return async (key: string, amount = 1): Promise<void> => {
    try {
      await limiter.consume(key, amount);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAfterS = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
      const message = `The limit of ${limit} ${name} in ${windowS} s is exceeded`;
      throw new HttpError(429, message, { 'retry-after': retryAfterS });
    }
  };
}

export type RateLimits = ReturnType<typeof createRateLimits>;

export function createRateLimits(pool: pg.Pool, config: Config) {
  const { ADDRESS_REQUESTS_PER_MINUTE, ADDRESS_UPLOAD_MB_PER_DAY, DEVICE_REQUESTS_PER_MINUTE } =
    config;
  const addDeviceRequest = createCounter(
    pool,
    'requests per device',
    DEVICE_REQUESTS_PER_MINUTE,
    MINUTE_S,
  );
  const addAddressRequest = createCounter(
    pool,
    'requests per address',
    ADDRESS_REQUESTS_PER_MINUTE,
    MINUTE_S,
  );
  const addUploadKb = createCounter(
    pool,
    'uploaded KB per address',
    ADDRESS_UPLOAD_MB_PER_DAY * 1024,
    DAY_S,
  );
  return {
    countDeviceRequest: (deviceId: string) => addDeviceRequest(deviceId),
    countAddressRequest: (address: string, weight = 1) =>
      addAddressRequest(getAddressKey(address), weight),
    countUpload: (address: string, sizeBytes: number) =>
      addUploadKb(getAddressKey(address), Math.ceil(sizeBytes / 1024) + ROW_OVERHEAD_KB),
  };
}
