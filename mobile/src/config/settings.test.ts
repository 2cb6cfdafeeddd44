import { secureUrlOf } from './settings';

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
