import { z } from 'zod';

const countSchema = z.coerce.number().int().min(0);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/ })
    .regex(/\/\/[^/]+\/[^/?]+/, 'must name a database, as in mysql://user:password@host/metier'),
  DATABASE_TLS: z.stringbool().optional(),
});

const modelEnvironmentSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
});

const mailEnvironmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

const serverEnvironmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: countSchema.max(65_535).default(3000),
  TRUST_PROXY_HOPS: countSchema.default(0),
  AUTH_MAX_REQUESTS_PER_WINDOW: countSchema.min(1).default(100),
  MAX_RUNNING_REPLIES: countSchema.min(1).default(200),
  MODEL_STALL_TIMEOUT_MS: countSchema.min(1).default(30_000),
  MODEL_TOTAL_TIMEOUT_MS: countSchema.min(1).default(120_000),
});

export type DatabaseConfig = z.infer<typeof databaseEnvironmentSchema>;
export type ModelConfig = z.infer<typeof modelEnvironmentSchema>;
export type MailConfig = z.infer<typeof mailEnvironmentSchema>;
export type ServerConfig = z.infer<typeof serverEnvironmentSchema>;

function createConfigReader<Config>(
  schema: z.ZodType<Config>,
): (environment: NodeJS.ProcessEnv) => Config {
  return (environment) => {
    const nonEmptyEntries = Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value);
    const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
      error: (issue) => (issue.input === undefined ? 'is required' : undefined),
    });
    if (result.success) return result.data;
    const problems = result.error.issues.map(
      (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration:\n${problems.join('\n')}`);
  };
}

export const readDatabaseConfig = createConfigReader(databaseEnvironmentSchema);
export const readModelConfig = createConfigReader(modelEnvironmentSchema);
export const readMailConfig = createConfigReader(mailEnvironmentSchema);
export const readServerConfig = createConfigReader(serverEnvironmentSchema);

/** Checks every variable at once, so that one error names all that are missing. */
export function readProductionConfig(
  environment: NodeJS.ProcessEnv,
): DatabaseConfig & ModelConfig & ServerConfig {
  const schema = databaseEnvironmentSchema.and(modelEnvironmentSchema).and(serverEnvironmentSchema);
  const readConfig = createConfigReader(
    environment.SMTP_URL ? schema.and(mailEnvironmentSchema) : schema,
  );
  return readConfig(environment);
}
