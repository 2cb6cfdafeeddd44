import { email, id } from '@leeward/core/api/fields';
import { phone } from '@leeward/core/phone/phone';
import { and, eq, isNull, or, sql } from 'drizzle-orm';

import { personOf, storedName } from '@/accounts/names';
import { users } from '@/accounts/tables';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

const WAYS_TO_NAME = [
    { column: users.id, field: id },
    { column: users.email, field: email },
    { column: users.phone, field: phone },
];

export async function lookUpPerson(call: TCall<'lookUpPerson'>): Promise<TReplyTo<'lookUpPerson'>> {
    const { db, body, audit } = call;
    const matches = WAYS_TO_NAME.map(({ column, field }) => {
        const { data } = field.safeParse(body.who);
        return data ? eq(column, data) : sql`false`;
    });
    const [person] = await db
        .select(storedName(users))
        .from(users)
        .where(and(eq(users.role, body.role), isNull(users.deletedAt), or(...matches)));
    if (!person) throw new Refusal('nobody_named', body);

    audit.targetId = person.id;
    if (body.role === 'client') audit.clientIds.add(person.id);
    return personOf(call, person);
}
