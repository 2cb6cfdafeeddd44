import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { ErrorState, OfflineBanner } from '@/components/feedback';
import { useConnectionStore } from '@/stores/connectionStore';

import { send } from './send';
import { fakeApi } from '../../../../test/app/fakeApi';
import { renderScreen } from '../../../../test/app/renderScreen';

function failWith(responseText) {
    const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, {
        responseType: '',
        responseText,
    });
    fakeApi({ getHealth: () => Promise.reject(error) });
    return send('getHealth', {}).catch(({ message }) => message);
}

it.each([
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'Hostname care.example not verified:',
    'Chain validation failed',
    'Pin verification failed',
    'The certificate for this server is invalid.',
    'El certificado de este servidor no es válido.',
    'An SSL error has occurred and a secure connection to the server cannot be made.',
    'Se ha producido un error de SSL y no puede establecerse una conexión segura con el servidor.',
])('says that the connection is not private after "%s"', async (reason) => {
    expect(await failWith(reason)).toMatch(/^This connection isn’t private/);
});

it.each([
    'Read error: ssl=0x7a1c: I/O error during system call, Connection reset by peer',
    'SSL handshake timed out',
    'The Internet connection appears to be offline.',
    '',
])('says offline after "%s"', async (reason) => {
    expect(await failWith(reason)).toMatch(/^You’re offline/);
});

it('says so in the banner and the error state too, until a call gets through', async () => {
    await failWith('Pin verification failed');
    renderScreen(
        <>
            <OfflineBanner />
            <ErrorState isOffline onRetry={jest.fn()} />
        </>,
    );
    expect(screen.getAllByText(/isn’t private/)).toHaveLength(2);
    expect(screen.queryByText(/offline/)).toBeNull();

    fakeApi({ getHealth: () => ({ status: 'ok' }) });
    await act(() => send('getHealth', {}));
    expect(useConnectionStore.getState()).toEqual({ isOffline: false, isUntrusted: false });
});
