import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { callApi } from '@/services/http/callApi';

import { secureUrlOf } from './settings';

jest.mock('@/config/apiAddress', () => ({ apiAddress: 'http://leeward.invalid' }));

it.each([
    ['https://care.example', 'https://care.example'],
    [' HTTPS://care.example:8443/api/ ', 'https://care.example:8443/api'],
    ['http://care.example', null],
    ['http://localhost:8443', null],
    ['wss://care.example', null],
    ['care.example', null],
    ['', null],
])('reads the API address "%s" as %s', (address, url) => {
    expect(secureUrlOf(address)).toBe(url);
});

it('stops an app that was built for plain HTTP, with a sentence', async () => {
    render(<App />);
    expect(screen.getByText(/EXPO_PUBLIC_API_URL set to an https/)).toBeOnTheScreen();
    await expect(callApi('getHealth', {})).rejects.toThrow('must be an https:// address');
});
