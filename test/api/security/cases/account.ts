import { ANY_USER, EVERYONE, type TRouteCases } from '../routeCase';

export const cases: TRouteCases = {
    requestCode: { allowed: EVERYONE, arrange: ({ owner }) => ({ body: { email: owner.email } }) },
    verifyCode: {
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
    getMe: { allowed: ANY_USER },
    updateMe: { allowed: ANY_USER, concernsNoClient: true, arrange: () => ({ body: { timeZone: 'America/Chicago' } }) },
};
