import type { Html } from '@jabita/core/html';
import type { Language } from '@jabita/core/preferences';
import * as z from 'zod/mini';
import type { Message } from '../messages/message';
import { sendMessage } from '../messages/send-message';
import type { Parts } from '../parts';
import { parseAddress } from './addresses';
import { grant } from './authorization';
import { issueCode, tryCode, withdrawCode } from './sign-in-codes';
import { addressPage, codePage, type CodeForm, type Visit } from './sign-in-pages';
import { SIGN_IN_TEXTS } from './sign-in-texts';

const field = z.catch(z.string(), '');
export const signInForm = z.object({
  identifier: field,
  address: field,
  serial: field,
  code: field,
});

export type SignInForm = z.output<typeof signInForm>;
export type StepResult = { page: Html; status: number; waitMs?: number } | { redirectTo: string };
export type SignInStep = (
  parts: Parts,
  visit: Visit,
  form: SignInForm,
) => Promise<StepResult> | StepResult;

export function askForAddress({ settings }: Parts, visit: Visit): StepResult {
  return { page: addressPage(settings, visit), status: 200 };
}

export async function sendCode(parts: Parts, visit: Visit, form: SignInForm): Promise<StepResult> {
  const typed = form.identifier || form.address;
  const address = parseAddress(parts.settings, typed);
  if (!address) return refuseAddress(parts, visit, typed);

  const { digits, ...outcome } = await issueCode(parts, address, form.serial);
  try {
    // Sent at once, not queued: the person is waiting, and the code is never stored.
    if (digits) await sendMessage(parts, address, codeMessage(visit.language, digits));
  } catch (error) {
    parts.log.error({ err: error }, 'sign-in code not sent');
    await withdrawCode(parts, address, outcome);
    const page = outcome.replaced
      ? codePage(visit, { address, serial: outcome.replaced.serial, problem: 'not_sent_again' })
      : addressPage(parts.settings, visit, { typed, problem: 'not_sent' });
    return { page, status: 503 };
  }
  const wasSentAgain = !form.identifier && !outcome.problem;
  return askForCode(visit, { address, ...outcome, wasSentAgain });
}

export async function checkCode(parts: Parts, visit: Visit, form: SignInForm): Promise<StepResult> {
  const address = parseAddress(parts.settings, form.address);
  if (!address) return refuseAddress(parts, visit, form.address);

  const digits = form.code.normalize('NFKC').replace(/\D/g, '');
  if (digits.length !== 6) {
    return askForCode(visit, { address, serial: form.serial, problem: 'code_incomplete' });
  }

  const outcome = await tryCode(parts, address, digits);
  if (outcome.problem) return askForCode(visit, { address, ...outcome });
  return { redirectTo: await grant(parts, visit.authorization, address) };
}

function refuseAddress({ settings }: Parts, visit: Visit, typed: string): StepResult {
  const problem = settings.sms ? 'address_invalid' : 'email_invalid';
  return { page: addressPage(settings, visit, { typed, problem }), status: 422 };
}

function askForCode(visit: Visit, state: CodeForm & { waitMs?: number }): StepResult {
  const page = codePage(visit, state);
  if (state.waitMs) return { page, status: 429, waitMs: state.waitMs };
  return { page, status: state.problem ? 422 : 200 };
}

function codeMessage(language: Language, code: string): Message {
  const texts = SIGN_IN_TEXTS[language];
  return {
    language,
    subject: `${code} ${texts.mailSubject}`,
    heading: texts.mailHeading,
    code,
    paragraphs: [texts.mailLead],
  };
}
