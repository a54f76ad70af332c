import { MAX_IMPORT_LINES } from '@chalkpost/domain/limits';
import { CLIENT_LIMITS } from '@chalkpost/domain/plans';
import {
  displayNameSchema,
  emailSchema,
  inviteCodeSchema,
  inviteLabelSchema,
  timeZoneSchema,
} from '@chalkpost/domain/schemas/account';
import { dateSchema, idSchema, unitSchema } from '@chalkpost/domain/schemas/fields';
import * as z from 'zod';

/** The callable protocol encodes `undefined` as null, which `.default()` would reject. */
function makeOptional(schema, defaultValue) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

const profileFields = { displayName: displayNameSchema, timeZone: timeZoneSchema };
const pushTokenSchema = z.string().min(1).max(4096);
const uncertainLineSchema = z.object({ number: z.int().min(1), reason: z.string().max(500) });
const startDateSchema = dateSchema.regex(/^20/, 'Choose a start date from 2000 to 2099');
const linkIdsSchema = z
  .array(idSchema)
  .min(1, 'Choose a client')
  .max(CLIENT_LIMITS.growth, `Choose at most ${CLIENT_LIMITS.growth} clients`)
  .transform((linkIds) => [...new Set(linkIds)]);

/** The handlers limit the size of `text` and `base64`, with refusals of their own. */
export const INPUT_SCHEMAS = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({ email: emailSchema, code: z.string().max(100) }),
  createTrainer: z.object(profileFields),
  acceptInvite: z.object({ code: inviteCodeSchema, ...profileFields }),
  createInvite: z.object({ requestId: idSchema, label: makeOptional(inviteLabelSchema, '') }),
  revokeInvite: z.object({ code: inviteCodeSchema }),
  endLink: z.object({ linkId: idSchema }),
  parseProgram: z.object({
    text: z.string(),
    unit: makeOptional(unitSchema, 'kg'),
    uncertainLines: makeOptional(z.array(uncertainLineSchema).max(MAX_IMPORT_LINES), []),
  }),
  extractFile: z.object({ fileName: z.string().max(1024), base64: z.string() }),
  readPhoto: z.object({ base64: z.string() }),
  sendProgram: z.object({
    requestId: idSchema,
    programId: idSchema,
    linkIds: linkIdsSchema,
    startDate: startDateSchema,
  }),
  draftReply: z.object({ threadId: idSchema, variant: makeOptional(z.int().min(0), 0) }),
  registerPushToken: z.object({ token: pushTokenSchema, platform: z.enum(['ios', 'android']) }),
  unregisterPushToken: z.object({ token: pushTokenSchema }),
  verifyPurchase: z.object({ receipt: z.string().min(1).max(200_000) }),
  deleteAccount: z.unknown(),
};
