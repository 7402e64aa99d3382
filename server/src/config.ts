import { userInfo } from 'node:os';
import { z } from 'zod';
import { isCountryCode } from './geocode/countries';

export interface Config {
  databaseUrl: string;
  port: number;
  host: string;
  defaultCountryCode: string | null;
  /** Express's `trust proxy` setting: a hop count or a list of proxy addresses. */
  trustProxy: number | string[];
}

const integerSchema = z.string().regex(/^\d+$/).transform(Number);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyAddressListSchema = z
  .string()
  .transform((value) => value.split(/\s*,\s*/))
  .pipe(z.array(proxyAddressSchema));

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe('a URL such as postgres://user:password@localhost:5432/dropby'),
  PORT: integerSchema.pipe(z.int().max(65535)).default(3000).describe('an integer from 0 to 65535'),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .default('0.0.0.0')
    .describe('an IP address or a host name'),
  DEFAULT_COUNTRY_CODE: z
    .string()
    .toUpperCase()
    .refine(isCountryCode)
    .optional()
    .describe('an ISO 3166-1 alpha-2 code such as GB'),
  TRUST_PROXY: z
    .union([integerSchema, proxyAddressListSchema])
    .default(0)
    .describe('the number of proxies, or their comma-separated addresses or subnets'),
});

/** Like psql, defaults to the operating system's user; pg reads $USER, which may be unset. */
function addDefaultUser(databaseUrl: string, environment: NodeJS.ProcessEnv): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || environment.PGUSER) {
    return databaseUrl;
  }
  url.searchParams.set('user', userInfo().username);
  return url.toString();
}

/** Validates `environment`. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const variables = Object.fromEntries(
    Object.keys(environmentSchema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const name = environmentSchema.keyof().parse(error.issues[0]?.path[0]);
    const message = `Invalid ${name}: expected ${environmentSchema.shape[name].description}`;
    // DATABASE_URL may contain a password.
    throw new Error(
      name === 'DATABASE_URL' ? message : `${message}, received "${variables[name]}"`,
    );
  }
  return {
    databaseUrl: addDefaultUser(data.DATABASE_URL, environment),
    port: data.PORT,
    host: data.HOST,
    defaultCountryCode: data.DEFAULT_COUNTRY_CODE ?? null,
    trustProxy: data.TRUST_PROXY,
  };
}
