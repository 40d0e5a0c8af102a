import type { Role } from '@jabita/core/api/accounts';
import { setRole } from '../accounts/set-role';
import { parseAddress } from '../auth/addresses';
import type { Settings } from '../settings/settings';
import { withRealShop } from './open-real-shop';
import { CommandError } from './run-command';

export async function grantStaff(settings: Settings, typed: string): Promise<void> {
  const { address, hasAccount } = await changeRole(settings, typed, 'staff');
  console.log(address, hasAccount ? 'is now staff.' : 'will be staff from their first sign-in.');
}

export async function revokeStaff(settings: Settings, typed: string): Promise<void> {
  const { address, hasAccount } = await changeRole(settings, typed, 'sender');
  console.log(
    address,
    hasAccount
      ? 'is no longer staff.'
      : 'has no account (check the spelling), and will not become staff.',
  );
}

async function changeRole(
  settings: Settings,
  typed: string,
  role: Role,
): Promise<{ address: string; hasAccount: boolean }> {
  const address = parseAddress(settings, typed);
  if (!address) throw new CommandError(`"${typed}" is not an address that can sign in here.`);
  return { address, ...(await withRealShop(settings, (parts) => setRole(parts, address, role))) };
}
