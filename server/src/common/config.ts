import { z } from 'zod';

const commaSeparatedListSchema = z.string().transform((value) =>
  value
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean)
);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(2),
  WORKER_TIMEOUT_S: z.coerce.number().positive().default(30),
  OAUTH_REDIRECT_URIS: commaSeparatedListSchema
    .pipe(z.array(z.url()).min(1))
    .prefault('dustbook://sign-in'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
});

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY_FILE: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILES: commaSeparatedListSchema.pipe(z.array(z.string()).min(1)),
});
export type AppStoreConfig = z.infer<typeof appStoreSchema>;

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string(),
});
export type GooglePlayConfig = z.infer<typeof googlePlaySchema>;

/** `.env.example` describes each variable. */
export interface Config extends z.infer<typeof environmentSchema> {
  appStore: AppStoreConfig | null;
  googlePlay: GooglePlayConfig | null;
}

function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv
): z.infer<Schema> {
  const result = schema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns null when no variable of `schema` is set. When one is set, all are required. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv
): z.infer<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some((name) => name in variables);
  return isConfigured ? parseVariables(schema, variables) : null;
}

/** Throws an error that names the invalid variables of `environment`. An empty value is unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  return {
    ...parseVariables(environmentSchema, variables),
    appStore: parseOptionalGroup(appStoreSchema, variables),
    googlePlay: parseOptionalGroup(googlePlaySchema, variables),
  };
}
