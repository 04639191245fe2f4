import type { Caller } from './caller';

/** A session has one device, and a device belongs to whoever signed in on it last. */
export async function registerDevice(
  { sql, schoolId, tokenHash }: Caller,
  device: { token: string; platform: string },
): Promise<void> {
  await sql
    .deleteFrom('devices')
    .where((eb) => eb('tokenHash', '=', tokenHash).or(eb.and({ schoolId, token: device.token })))
    .execute();
  await sql
    .insertInto('devices')
    .values({ ...device, schoolId, tokenHash })
    .execute();
}
