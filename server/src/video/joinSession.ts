import { ROOM_PATH } from '@leeward/core/video/policy';

import { publishNews } from '@/notifications/news';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { holdAppointment, requireAllowed } from '@/scheduling/appointments/access';
import { recordJoin } from '@/scheduling/sessions/recordJoin';

import { isInProgress, readRoom } from './room';
import { reserveSeat } from './seats';

export function joinSession(call: TCall<'joinSession'>): Promise<TReplyTo<'joinSession'>> {
    const { caller, params, publicUrl } = call;

    return call.transaction(async (tx) => {
        const appointment = await holdAppointment(tx, call, params.id);
        if (!isInProgress(await readRoom(tx, appointment))) await requireAllowed(tx, call, 'join', appointment);

        const { id, clientId, providerId, clientJoined, providerJoined } = appointment;
        if (!clientJoined && !providerJoined)
            publishNews(tx, caller.id === clientId ? providerId : clientId, 'waiting', id);
        await recordJoin(tx, appointment, caller.role);
        return { roomUrl: publicUrl + ROOM_PATH, token: await reserveSeat(tx, appointment, caller) };
    });
}
