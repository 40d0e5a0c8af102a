import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { email, requiredText, text } from './fields';

export const supportRequest = z.object({
  email,
  message: requiredText(LIMITS.supportMessageChars),
  orderNumber: z.nullish(text(40)),
});
export type SupportRequest = z.output<typeof supportRequest>;
