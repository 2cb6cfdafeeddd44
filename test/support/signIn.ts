import { randomInt, randomUUID } from 'node:crypto';

import { type TReply } from '@leeward/core/api/route';
import { type TRoutes } from '@leeward/core/api/routes';
import { type TAddress } from '@leeward/core/auth/schemas';

import { type TestClinic } from './TestClinic';

export const newEmail = (): string => `${randomUUID()}@example.com`;
export const newPhone = (): string => `+1646${randomInt(2_000_000, 10_000_000)}`;
export const otherCode = (code: string): string => (code === '000000' ? '111111' : '000000');

/** The texts of all that was sent to an address, oldest first, once the outbox has been run. */
export async function sentTo({ standIn }: TestClinic, { email, phone }: TAddress): Promise<string[]> {
    await standIn.server.sweep();
    const { mail, texts } = standIn.world;
    return [...mail, ...texts].filter(({ to }) => to === (email ?? phone)).map(({ text }) => text);
}

export async function lastCode(clinic: TestClinic, address: TAddress): Promise<string> {
    return (await sentTo(clinic, address)).flatMap((text) => /^\d{6}\b/.exec(text)?.[0] ?? []).at(-1) ?? '';
}

export async function signInCode(clinic: TestClinic, address: TAddress): Promise<string> {
    await clinic.anyone.requestCode({ body: address });
    return lastCode(clinic, address);
}

export async function signIn(
    clinic: TestClinic,
    address: TAddress,
    deviceName?: string,
): Promise<TReply<TRoutes['verifyCode']>> {
    return clinic.anyone.verifyCode({ body: { ...address, deviceName, code: await signInCode(clinic, address) } });
}
