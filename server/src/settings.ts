import { z } from 'zod';

const ADDRESS_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(ADDRESS_RANGE_NAMES)],
  { error: `expected IP addresses, CIDR ranges or ${ADDRESS_RANGE_NAMES.join(', ')}` },
);
const workerCountSchema = z.coerce.number().int().min(1).max(64).optional();

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(120),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  TRANSLATION_MODEL_DIRECTORY: z.string().optional(),
  SPEECH_MODEL_DIRECTORY: z.string().optional(),
  TRANSLATION_WORKER_COUNT: workerCountSchema,
  OCR_WORKER_COUNT: workerCountSchema,
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates the environment variables. A blank variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `Invalid setting ${name}=${environment[name]}: ${message}`;
  });
  throw new RangeError(messages.join('\n'));
}
