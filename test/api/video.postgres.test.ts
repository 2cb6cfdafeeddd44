import { toIso } from '@leeward/core/time/units';
import { expect, test } from 'vitest';

import { addAppointment } from '../stand-in/controls';
import { openDeployment, signUp } from '../support/deployment';
import { openRoomPage } from '../support/roomPage';

const deployment = await openDeployment();

test('two people meet from different server processes, and again after one of those is killed', async () => {
    const { client, provider, appointment } = await deployment.inside(async (context) => {
        const provider = await signUp(context, { role: 'provider' });
        const client = await signUp(context, { role: 'client', providerId: provider.id });
        const session = { clientId: client.id, type: 'therapy50', startAt: toIso(Date.now()) };
        return { client, provider, appointment: await addAppointment(context, session) };
    });
    const [first, second] = await Promise.all([deployment.serve(), deployment.serve()]);
    const passFor = async (person) => ({
        channel: appointment.videoChannel,
        token: (await first.as(person).joinSession({ params: appointment })).token,
    });
    const open = ({ url }, pass, id?) => openRoomPage({ url, caFile: deployment.world.caFile }, pass, id);
    expect((await first.as(client).http.get('/room/main.js')).status).toBe(200);

    const samsPass = await passFor(client);
    const sam = await open(first, samsPass);
    const maya = await open(second, await passFor(provider));
    const offer = { type: 'signal', to: sam.id, description: { type: 'offer', sdp: 'a=x\r\n'.repeat(4000) } };
    maya.send(offer);
    await sam.until(() => sam.signals.length);
    expect([sam.view().other.pageId, sam.signals]).toEqual([maya.id, [offer]]);

    const { lineId } = maya.view().other;
    await first.stop('SIGKILL');
    const back = await open(await deployment.serve(), samsPass, sam.id);
    await maya.until(() => maya.view().other.lineId !== lineId);

    await second.as(provider).endSession({ params: appointment });
    expect([await sam.closure, await back.closure]).toEqual([null, 'ended']);
});
