import { isDeepStrictEqual } from 'node:util';

import { type TConsent, type TConsentTexts } from '@leeward/core/clinic/schemas';
import { type TLanguage } from '@leeward/core/text/languages';
import { toIso } from '@leeward/core/time/units';
import { desc, eq } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { TO_EVERYONE } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { consentVersions } from './tables';

/** The present version, unless another is named. */
export async function findConsentVersion(
    { db }: IContext,
    version?: number,
): Promise<typeof consentVersions.$inferSelect | undefined> {
    const [found] = await db
        .select()
        .from(consentVersions)
        .where(version === undefined ? undefined : eq(consentVersions.version, version))
        .orderBy(desc(consentVersions.version))
        .limit(1);
    return found;
}

export async function readConsent(context: IContext, language: TLanguage, version?: number): Promise<TConsent> {
    const found = await findConsentVersion(context, version);
    if (!found) throw new Refusal('not_found');
    const translation = found.texts[language];
    return {
        version: found.version,
        publishedAt: toIso(found.publishedAt),
        language: translation ? language : 'en',
        ...(translation ?? found.texts.en),
    };
}

/** Resolves to their version, which is new unless the words are unchanged. Save the clinic first: its row is the lock. */
export async function publishConsent(tx: ITransaction, texts: TConsentTexts): Promise<number> {
    const present = await findConsentVersion(tx);
    if (present && isDeepStrictEqual(present.texts, texts)) return present.version;
    const version = (present?.version ?? 0) + 1;
    await tx.db.insert(consentVersions).values({ version, texts, publishedAt: tx.clock.now() });
    tx.publish(TO_EVERYONE, { topic: 'me' });
    return version;
}
