import { z } from 'zod';

export class ConfigError extends Error {}

const DEFAULT_PORT = 4000;
const requiredSchema = z.string({ error: 'is not set' });

function defineUrl(protocol: RegExp, example: string): z.ZodString {
  return requiredSchema.check(z.url({ protocol, error: `must be a URL such as ${example}` }));
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a URL such as postgres://user:password@host/lintel',
  ),
});

export const httpSettingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
  SIGN_IN_CODES_PER_IP_HOUR: z.coerce.number().int().min(1).default(100),
});

export type HttpSettings = z.output<typeof httpSettingsSchema>;

export const mailSettingsSchema = z.object({
  SMTP_URL: defineUrl(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: requiredSchema,
});

export const fileStoreSettingsSchema = z.object({
  FILE_STORE_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: defineUrl(/^https?$/, 'https://s3.example.com').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export type FileStoreSettings = z.output<typeof fileStoreSettingsSchema>;

/** Runs even when other settings are invalid, so that one attempt to start names everything that is missing. */
export const hasFileStoreCheck = z.refine<FileStoreSettings>(
  (settings) => Boolean(settings.FILE_STORE_DIRECTORY ?? settings.S3_BUCKET),
  { path: ['FILE_STORE_DIRECTORY or S3_BUCKET'], error: 'is not set', when: () => true },
);

export const languageModelSettingsSchema = z.object({
  LLM_BASE_URL: defineUrl(/^https?$/, 'https://llm.example.com/v1').optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
});

export type LanguageModelSettings = z.output<typeof languageModelSettingsSchema>;

/** Parses environment variables, of which an empty one counts as unset. The error names settings, never their values. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.output<Schema> {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  throw new ConfigError(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}
