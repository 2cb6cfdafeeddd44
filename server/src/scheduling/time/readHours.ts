import { NO_HOURS, type THours } from '@leeward/core/scheduling/hours';
import { eq, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { availability } from '@/scheduling/tables';

const hoursOf = prepared('hours', (db) =>
    db
        .select({ hours: availability.hours, version: availability.version })
        .from(availability)
        .where(eq(availability.providerId, sql.placeholder('providerId'))),
);

export async function readHours({ db }: IContext, providerId: string): Promise<{ hours: THours; version: number }> {
    const [stored] = await hoursOf(db).execute({ providerId });
    return stored ?? { hours: NO_HOURS, version: 0 };
}
