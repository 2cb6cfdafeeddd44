import { ACCESS_TOKEN_LIFETIME } from '@leeward/core/auth/policy';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keychain } from 'expo-secure-store';

import { logOut } from '@/services/authService';
import { holdCredentials, storedCredentials } from '@/services/session/credentials';
import { beginSession, restoreSession } from '@/services/session/session';
import { survivingVault, userVault } from '@/services/storage/vaults';
import { isOffline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';

import { callApi } from './callApi';
import { fakeApi, FakeReply, noReply, refusal } from '../../../../test/app/fakeApi';
import { aClient, aProvider, signInAs } from '../../../../test/app/people';

const sam = aClient();
const tokens = (generation) => ({ accessToken: `access-${generation}`, refreshToken: `refresh-${generation}` });
const onlyWith =
    (token) =>
    ({ headers }) =>
        headers.Authorization === `Bearer ${token}` ? sam : refusal('unauthenticated');
const session = () => useSessionStore.getState();

beforeEach(() => signInAs(sam));

describe('an expired access token', () => {
    it('is refreshed once for all the calls that meet it', async () => {
        const api = fakeApi({ getMe: onlyWith('access-2'), refreshTokens: () => tokens(2) });
        expect(await Promise.all([1, 2, 3].map(() => callApi('getMe', {})))).toEqual([sam, sam, sam]);
        expect(api.calls('refreshTokens').map(({ body }) => body)).toEqual([{ refreshToken: 'refresh-1' }]);
        expect(await storedCredentials()).toMatchObject(tokens(2));
    });

    it('is not tried at all once its time is up', async () => {
        const api = fakeApi({ getMe: onlyWith('access-2'), refreshTokens: () => tokens(2) });
        const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + ACCESS_TOKEN_LIFETIME);
        await callApi('getMe', {});
        await callApi('getMe', {});
        clock.mockRestore();

        expect(api.calls('getMe')).toHaveLength(2);
        expect(api.calls('refreshTokens')).toHaveLength(1);
    });

    it.each([
        ['access-2', []],
        ['access-3', [{ refreshToken: 'refresh-2' }]],
    ])('gives way to the tokens that another tab stored, when the server takes %s', async (valid, refreshes) => {
        keychain.set('credentials', JSON.stringify({ ...tokens(2), userId: sam.id }));
        const api = fakeApi({ getMe: onlyWith(valid), refreshTokens: () => tokens(3) });
        expect(await callApi('getMe', {})).toEqual(sam);
        expect(api.calls('refreshTokens').map(({ body }) => body)).toEqual(refreshes);
    });

    it('is never replaced by the tokens of another user', async () => {
        keychain.set('credentials', JSON.stringify({ ...tokens(2), userId: aProvider().id }));
        fakeApi({ getMe: onlyWith('access-2') });
        await expect(callApi('getMe', {})).rejects.toMatchObject({ code: 'sign_in_ended' });
        expect(session().user).toBeNull();
        expect(await storedCredentials()).toMatchObject(tokens(2));
    });

    it.each([
        ['no reply', noReply],
        ['a server error', () => refusal('internal_error')],
        ['a proxy’s error page', () => new FakeReply(502, '<html>')],
        ['a proxy’s own 401', () => new FakeReply(401, '<html>')],
    ])('signs nobody out when the refresh gets %s', async (_, refreshTokens) => {
        fakeApi({ getMe: onlyWith('access-2'), refreshTokens });
        await expect(callApi('getMe', {})).rejects.toMatchObject({ isDefinite: false });

        fakeApi({ getMe: onlyWith('access-2'), refreshTokens: () => tokens(2) });
        expect(await callApi('getMe', {})).toEqual(sam);
    });

    it('leads to sign-in when the new one is refused too', async () => {
        const api = fakeApi({ getMe: onlyWith('none'), refreshTokens: () => tokens(2) });
        await expect(callApi('getMe', {})).rejects.toMatchObject({ code: 'unauthenticated' });
        expect(api.calls('refreshTokens')).toHaveLength(1);
        expect(session()).toEqual({ user: null, endReason: 'expired' });
    });

    it('does not come back after a log out that overtook its refresh', async () => {
        fakeApi({ getMe: onlyWith('access-2'), refreshTokens: () => logOut().then(() => tokens(2)) });
        await expect(callApi('getMe', {})).rejects.toMatchObject({ code: 'sign_in_ended' });
        expect(await storedCredentials()).toBeNull();
    });
});

describe('the end of a sign-in', () => {
    beforeEach(() => Promise.all([userVault().set('cache', 'seen'), survivingVault().set('outbox', 'unsent')]));

    it('when forced, keeps unsent work for the same user alone', async () => {
        fakeApi({ getMe: onlyWith('none'), refreshTokens: () => refusal('sign_in_ended') });
        await expect(callApi('getMe', {})).rejects.toMatchObject({ code: 'sign_in_ended' });

        await beginSession(aProvider(), tokens(2));
        expect(await survivingVault().keys()).toEqual([]);
        await signInAs(sam);
        expect(await survivingVault().get('outbox')).toBe('unsent');
        expect(await userVault().get('cache')).toBeUndefined();
    });

    it.each([
        ['deleted', () => refusal('account_deleted'), () => callApi('getMe', {}).catch(() => null)],
        ['loggedOut', noReply, logOut],
    ])('when %s, leaves nothing on the phone', async (endReason, reply, end) => {
        fakeApi({ getMe: onlyWith('none'), refreshTokens: reply, logOut: reply });
        await end();
        expect(session()).toEqual({ user: null, endReason });
        expect([...keychain.keys(), ...(await AsyncStorage.getAllKeys())]).toEqual([]);
    });

    it('follows a reinstall, though the keychain outlives it', async () => {
        holdCredentials(null);
        useSessionStore.setState({ user: null });
        await AsyncStorage.clear();
        await restoreSession();
        expect([session().user, await storedCredentials()]).toEqual([null, null]);
    });
});

describe('a failure', () => {
    it.each([
        ['offline', true, noReply],
        ['offline', true, () => new FakeReply(503, 'Service Unavailable')],
        ['payment_pending', false, () => refusal('payment_pending')],
        ['internal_error', false, () => refusal('internal_error')],
        ['from_a_newer_server', false, () => new FakeReply(409, { code: 'from_a_newer_server', message: 'No.' })],
    ])('has the code %s, and means offline: %s', async (code, meansOffline, getMe) => {
        fakeApi({ getMe });
        await expect(callApi('getMe', {})).rejects.toMatchObject({ code });
        expect(isOffline()).toBe(meansOffline);
    });

    it('carries the server’s sentences, also in place of a file', async () => {
        const body = { code: 'invalid_request', message: 'Check this.', fields: { id: 'Not an id.' } };
        fakeApi({ getCalendarFile: () => new FakeReply(400, JSON.stringify(body)) });
        await expect(callApi('getCalendarFile', { params: { id: 'a/b' } })).rejects.toMatchObject(body);
    });
});
