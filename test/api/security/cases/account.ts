import { lastCode, newPhone } from '../../../support/signIn';
import { ANY_USER, type IScene, EVERYONE, type TRouteCases } from '../routeCase';

async function newNumberWithCode({ clinic, owner }: IScene): Promise<{ phone: string; code: string }> {
    const body = { phone: newPhone() };
    await owner.requestAddressCode({ body });
    return { ...body, code: await lastCode(clinic, body) };
}

export const cases: TRouteCases = {
    getSignInMethods: { allowed: EVERYONE },
    requestCode: { allowed: EVERYONE, arrange: ({ owner }) => ({ body: { email: owner.email } }) },
    verifyCode: {
        publicText: ['deviceName'],
        allowed: EVERYONE,
        async arrange({ clinic, owner: { email } }) {
            await clinic.anyone.requestCode({ body: { email } });
            const mail = await clinic.mailTo(email);
            return { body: { email, code: mail.at(-1)?.text.match(/\d{6}/)?.[0] } };
        },
    },
    refreshTokens: {
        allowed: EVERYONE,
        arrange: async ({ clinic, owner }) => ({ body: await clinic.tokensFor(owner.id) }),
    },
    logOut: { allowed: ANY_USER, concernsNoClient: true },
    listDevices: { allowed: ANY_USER },
    signOutDevice: {
        allowed: ['owner'],
        arrange: async ({ clinic, owner }) => ({ params: { id: (await clinic.as(owner).listDevices()).items[0]?.id } }),
    },
    requestAddressCode: { allowed: ANY_USER, arrange: () => ({ body: { phone: newPhone() } }) },
    changeAddress: {
        allowed: ['owner'],
        strangersGet: 400,
        arrange: async (scene) => ({ body: await newNumberWithCode(scene) }),
    },
    removeAddress: { allowed: ANY_USER, concernsNoClient: true, arrange: () => ({ params: { kind: 'phone' } }) },
    savePushToken: {
        allowed: ANY_USER,
        publicText: ['token', 'platform'],
        arrange: () => ({ body: { token: 'a', platform: 'ios' } }),
    },
    getMe: { allowed: ANY_USER },
    updateMe: {
        allowed: ANY_USER,
        publicText: ['displayName'],
        concernsNoClient: true,
        arrange: () => ({ body: { timeZone: 'America/Chicago' } }),
    },
};
