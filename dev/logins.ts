import type { Role } from '@jabita/core/api/accounts';

/** They sign in like anyone else, with the code that arrives in the mailbox. */
export const LOGINS = {
  sender: 'sender@jabita.test',
  staff: 'staff@jabita.test',
} as const satisfies Record<Role, string>;
