import { listClients, updateClient } from '../../db/repositories/invoices';
import { upsertRecords } from '../../db/repositories/records';
import type { Session } from '../../db/session';
import { senderProfileSchema, type SenderProfile } from '../../rules/invoices/draft';
import { SENDER_PROFILE } from '../../rules/invoices/settings';
import { normalizeName } from '../../rules/text';
import { parseInput } from '../../rules/validation';
import type { Services } from '../context';
import { createId } from '../ids';
import { saveSetting } from '../settings';

/** Saves a new client, or updates the one that has this name in any letter case. */
export async function upsertClient(session: Session, now: number, name: string, address: string) {
  const nameKey = normalizeName(name);
  const client = (await listClients(session)).find(other => normalizeName(other.name) === nameKey);
  if (!client) {
    await upsertRecords(session, 'client', [{ id: createId(), name, address, updatedAt: now }]);
  } else if (address !== '' && address !== client.address) {
    await updateClient(session, client.id, { address }, now);
  }
}

export function deleteClient({ database }: Services, clientId: string) {
  return database.write((session, now) => updateClient(session, clientId, { deleted: true }, now));
}

export async function saveSenderProfile(services: Services, profile: SenderProfile) {
  return saveSetting(services, SENDER_PROFILE, parseInput(senderProfileSchema, profile));
}
