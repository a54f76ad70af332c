// Sets a trainer's plan by hand, with the operator's Application Default Credentials.
import { parseArgs } from 'node:util';
import { MS_PER_DAY } from '@chalkpost/domain/dates';
import { emailSchema } from '@chalkpost/domain/schemas/account';
import { dateSchema } from '@chalkpost/domain/schemas/fields';
import { initializeApp } from 'firebase-admin/app';
import * as z from 'zod';
import { getAccountRef, listDocuments } from '../functions/src/database.js';
import { buildPlanFields, PAID_PLAN_IDS } from '../functions/src/plans/planChanges.js';
import { buildAccountByEmailQuery } from '../functions/src/queries.js';

const USAGE =
  'Usage: node scripts/setPlan.js --project ID --email ADDRESS --plan starter|growth|expired [--until YYYY-MM-DD]';

const optionsSchema = z.object({
  project: z.string('Enter the Firebase project id').min(1),
  email: emailSchema,
  plan: z.enum([...PAID_PLAN_IDS, 'expired']),
  until: dateSchema.optional(),
});

function parseOptions() {
  const names = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])),
  });
  const { data, error } = optionsSchema.safeParse(values);
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `--${path[0]}: ${message}`);
  throw new Error([...problems, USAGE].join('\n'));
}

function getPlanFields(plan, until) {
  if (plan === 'expired') return { plan, planExpiresAt: null, willRenew: false, receiptId: null };
  const expiresAt = until ? Date.parse(until) + MS_PER_DAY : null;
  return buildPlanFields({ planId: plan, expiresAt, willRenew: false, receiptId: null });
}

async function setPlan({ project, email, plan, until }) {
  initializeApp({ projectId: project });
  const [account] = await listDocuments(buildAccountByEmailQuery(email));
  if (account?.role !== 'trainer') throw new Error(`No trainer has the address ${email}`);

  const fields = getPlanFields(plan, until);
  await getAccountRef(account.id).update(fields);
  console.log(`${email}: ${plan}${fields.planExpiresAt ? ` through ${until} (UTC)` : ''}`);
}

try {
  await setPlan(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
