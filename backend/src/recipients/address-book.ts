import { randomUUID } from 'node:crypto';
import type { Address, NewRecipient, RecipientChanges } from '@jabita/core/api/recipients';
import { LIMITS } from '@jabita/core/limits';
import { findMunicipality } from '@jabita/core/municipalities';
import { ApiError, found, invalidField } from '../http/api-error';
import { lockProfile } from '../store/locks';
import type { RecipientRow } from '../store/shopping';
import type { Transaction } from '../store/store';

/** One sender's recipients, of which exactly one is the default while there are any. */
export class AddressBook {
  private constructor(
    private readonly tx: Transaction,
    private readonly profileId: string,
    private readonly recipients: RecipientRow[],
  ) {}

  static async lock(tx: Transaction, profileId: string): Promise<AddressBook> {
    await lockProfile(tx, profileId);
    return new AddressBook(tx, profileId, await tx.recipients.of(profileId));
  }

  async add(given: NewRecipient): Promise<RecipientRow> {
    if (this.recipients.length >= LIMITS.recipients) {
      throw new ApiError('too_many_recipients', { limit: LIMITS.recipients });
    }
    const id = randomUUID();
    const { tx, profileId } = this;
    await tx.recipients.insert({
      ...addressOf(given),
      id,
      profileId,
      isDefault: false,
      deletedAt: null,
    });
    if (given.isDefault || this.recipients.length === 0) await this.makeDefault(id);
    return found(await tx.recipients.get(id));
  }

  async change(id: string, changes: RecipientChanges): Promise<RecipientRow> {
    const recipient = this.find(id);
    await this.tx.recipients.update(id, addressOf({ ...recipient, ...changes }));
    if (changes.isDefault) await this.makeDefault(id);
    if (changes.isDefault === false) await this.passDefaultOn(recipient);
    return found(await this.tx.recipients.get(id));
  }

  async remove(id: string): Promise<void> {
    await this.passDefaultOn(this.find(id));
    await this.tx.recipients.update(id, { isDefault: false, deletedAt: this.tx.now() });
  }

  private find(id: string): RecipientRow {
    return found(this.recipients.find((recipient) => recipient.id === id));
  }

  private async makeDefault(id: string): Promise<void> {
    const current = this.recipients.find((recipient) => recipient.isDefault);
    if (current) await this.tx.recipients.update(current.id, { isDefault: false });
    await this.tx.recipients.update(id, { isDefault: true });
  }

  private async passDefaultOn(from: RecipientRow): Promise<void> {
    const heir = this.recipients.find((recipient) => recipient !== from);
    if (from.isDefault && heir) await this.makeDefault(heir.id);
  }
}

/** Only the address, with the municipality as its province's list spells it. */
function addressOf(given: NewRecipient): Address {
  const municipality = findMunicipality(given.provinceId, given.municipality);
  if (!municipality) throw invalidField('municipality', { code: 'municipality_invalid' });
  return {
    fullName: given.fullName,
    phone: given.phone,
    provinceId: given.provinceId,
    municipality,
    street: given.street,
    references: given.references || null,
    altName: given.altName || null,
    altPhone: given.altPhone || null,
  };
}
