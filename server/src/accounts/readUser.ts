import { bookingBlockOf } from '@leeward/core/accounts/bookingBlock';
import { type TUser } from '@leeward/core/accounts/schemas';
import { toIso } from '@leeward/core/time/units';
import { eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { consentVersions } from '@/clinic/tables';
import { intakes } from '@/intake/tables';
import { type IContext } from '@/platform/context';
import { only, prepared } from '@/platform/database/queries';

import { nameOf } from './names';
import { clientProfiles, providerProfiles, users } from './tables';

const providerUsers = alias(users, 'provider_users');

const userWithCare = prepared('user_with_care', (db) =>
    db
        .select({
            user: users,
            client: clientProfiles,
            provider: providerProfiles,
            providerName: providerUsers.displayName,
            newerConsents: db.$count(consentVersions, gt(consentVersions.version, intakes.consentVersion)),
        })
        .from(users)
        .leftJoin(clientProfiles, eq(clientProfiles.userId, users.id))
        .leftJoin(intakes, eq(intakes.clientId, users.id))
        .leftJoin(providerProfiles, eq(providerProfiles.userId, clientProfiles.assignedProviderId))
        .leftJoin(providerUsers, eq(providerUsers.id, providerProfiles.userId))
        .where(eq(users.id, sql.placeholder('id'))),
);

export async function readUser(context: IContext, id: string): Promise<TUser> {
    const { user, client, provider, providerName, newerConsents } = only(
        await userWithCare(context.db).execute({ id }),
    );
    return {
        id,
        role: user.role,
        email: user.email,
        phone: user.phone,
        displayName: nameOf(context, user),
        timeZone: user.timeZone,
        language: user.language,
        isLanguageChosen: user.isLanguageChosen,
        notifications: user.notifications,
        createdAt: toIso(user.createdAt),
        isConsentOutdated: newerConsents > 0 && client?.dischargedAt === null,
        intakeStatus: client?.intakeStatus ?? null,
        provider: provider && {
            id: provider.userId,
            displayName: providerName ?? '',
            credentials: provider.credentials,
            bio: provider.bio,
        },
        bookingBlock: client && bookingBlockOf({ ...client, licensedStates: provider?.licensedStates ?? null }),
    };
}
