// docs/deployment.md describes each setting.
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;

const webUrlSchema = z.url({ protocol: /^https?$/ });

const apiKeysSchema = z
  .string()
  .transform((text, context) => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('must be JSON');
      return z.NEVER;
    }
  })
  .pipe(
    z.strictObject({ pushGateway: z.string().optional(), languageModel: z.string().optional() }),
  );

const requiredSettingsSchema = z.object({
  CODE_HASH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  API_KEYS: apiKeysSchema,
});

const pushSettingsSchema = z.object({ PUSH_GATEWAY_URL: webUrlSchema, IOS_BUNDLE_ID: z.string() });

const languageModelSettingsSchema = z.object({
  LANGUAGE_MODEL_URL: webUrlSchema,
  LANGUAGE_MODEL_NAME: z.string(),
  LANGUAGE_MODEL_ACCEPTS_IMAGES: z.stringbool().optional(),
  LANGUAGE_MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(30_000).optional(),
});

/** Throws an error that names each missing or invalid setting, and quotes no value. */
function parseSettings(schema, environment) {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const problems = error.issues.map(({ path: [name], message }) =>
    name in values ? `${name} is invalid (${message})` : `${name} is missing`,
  );
  throw new Error(`Incorrect settings: ${problems.join('; ')}`);
}

export function readRequiredSettings(environment) {
  const settings = parseSettings(requiredSettingsSchema, environment);
  return {
    codeHashSecret: settings.CODE_HASH_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    apiKeys: settings.API_KEYS,
  };
}

/** Returns null if `environment` names no push gateway. */
export function readPushSettings(environment) {
  if (!environment.PUSH_GATEWAY_URL) return null;
  const settings = parseSettings(pushSettingsSchema, environment);
  return { baseUrl: settings.PUSH_GATEWAY_URL, iosBundleId: settings.IOS_BUNDLE_ID };
}

/** Returns null if `environment` names no model server. */
export function readLanguageModelSettings(environment) {
  if (!environment.LANGUAGE_MODEL_URL) return null;
  const settings = parseSettings(languageModelSettingsSchema, environment);
  return {
    baseUrl: settings.LANGUAGE_MODEL_URL,
    modelName: settings.LANGUAGE_MODEL_NAME,
    acceptsImages: settings.LANGUAGE_MODEL_ACCEPTS_IMAGES,
    timeoutMs: settings.LANGUAGE_MODEL_TIMEOUT_MS,
  };
}
