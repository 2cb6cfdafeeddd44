import { mkdtempSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SECOND } from '@leeward/core/time/units';
import { MATCHING_TIME, matchWaitingClients } from '@leeward/dev/coordinator';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { openClinic } from '../support/clinic';
import { runCommand } from '../support/command';
import { fillIntake, newcomer } from '../support/intake';
import { book, bookedPractice, feb, practice } from '../support/scheduling';

const clinic = await openClinic();
const { dataDir } = clinic.standIn.world;

/** All that the command needs: no mail settings, and no authority besides the one in the data folder. */
const environment = { LEEWARD_DATA_DIR: dataDir, PORT: new URL(clinic.standIn.url).port, TZ: 'America/New_York' };
const leeward = (...args) => runCommand(args, environment);
const answering = (answers, ...args) => runCommand(args, environment, `${answers.join('\n')}\n`);

async function resultOf(...args) {
    const { code, stdout, stderr } = await leeward(...args, '--json');
    expect(code, stderr).toBe(0);
    return JSON.parse(stdout);
}

function fileWith(content) {
    const file = join(mkdtempSync(join(dataDir, 'test-')), 'file');
    writeFileSync(file, content);
    return file;
}

test('a provider is added by answering questions, again after a wrong answer, then changed and retired', async () => {
    const answers = ['ines at example', ' Ines@Example.com', 'PhD', 'new york, tx', 'CST', 'America/Chicago'];
    const added = await answering(answers, 'providers', 'add', '--name', 'Inés Duarte', '--phone', '312-555-0188');
    expect(added).toMatchObject({ code: 0, stdout: expect.stringContaining('Licensed in New York, Texas.') });
    expect(added.stderr).toMatch(/Enter an email address[^]*Name the zone by its city/);

    expect(await resultOf('providers', 'change', '(312) 555-0188', '--phone', 'none', '--bio', 'Hola.')).toMatchObject({
        displayName: 'Inés Duarte',
        phone: null,
        bio: 'Hola.',
        licensedStates: ['NY', 'TX'],
    });
    expect((await leeward('providers', 'list')).stdout).toMatch(
        /Inés Duarte, PhD +ines@example.com +0 +not set +NY TX +America\/Chicago/,
    );
    await resultOf('providers', 'retire', 'INES@example.com', '--yes');
    expect(await resultOf('providers', 'list', '--retired')).toMatchObject([{ displayName: 'Inés Duarte' }]);
});

test('a new client is seen waiting, their card is saved, and they are assigned with a copay of their own', async () => {
    const provider = await clinic.provider();
    const client = await newcomer(clinic);
    await fillIntake(client);

    expect((await leeward('clients', 'waiting')).stdout).toMatch(`${client.email}  NY`);
    expect((await leeward('clients', 'show', client.id)).stdout).toMatch(/Reasons for care +anxiety, sleep/);
    const { files } = await resultOf('clients', 'card', client.email, '--output', dataDir);
    expect(files).toEqual([expect.stringMatching(/front.*\.jpg$/), expect.stringMatching(/back.*\.jpg$/)]);
    expect(await sharp(readFileSync(files[0])).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
    expect(statSync(files[0]).mode & 0o077).toBe(0);

    expect((await leeward('assign', client.email, provider.email)).stdout).toContain('is with Maya Okafor');
    await resultOf('copay', client.email, '$19.99');
    expect((await client.getBilling()).prices).toEqual({ therapy50: 1999, checkin25: 1999 });
    expect(await resultOf('copay', client.email, 'usual')).toMatchObject({ copayCents: null });
});

test.for(['reassign', 'discharge'])('%s says what will be cancelled, and does it only after a yes', async (verb) => {
    const { client, params } = await bookedPractice(clinic);
    const args = [verb, client.email, ...(verb === 'reassign' ? [(await clinic.provider()).id] : [])];
    const warning = expect.stringMatching(
        /cancelled, and refunded in full:\n +Monday, February 8 at 9:00\sAM EST .*\$25\.00/,
    );

    expect(await leeward(...args)).toMatchObject({ code: 2, stderr: expect.stringContaining('Add --yes') });
    expect(await answering([''], ...args)).toMatchObject({ code: 1, stdout: '', stderr: warning });
    expect((await client.getAppointment({ params })).status).toBe('scheduled');

    expect(await answering(['Yes'], ...args)).toMatchObject({ code: 0, stderr: warning });
    expect(await clinic.gatewayTotals(client)).toEqual({ chargedCents: 2500, refundedCents: 2500 });
});

test('a kept charge is found in the ledger by the operator’s own days, and refunded once', async () => {
    const { client } = await practice(clinic);
    await clinic.setClock(feb(2, '23:30'));
    const { id, paymentId } = await book(client, feb(8));
    await clinic.setClock(feb(8, '08:00'));
    await client.cancelAppointment({ params: { id } });

    expect((await leeward('ledger', '--from', 'Feb 2, 2027', '--to', '2027-02-02')).stdout).toContain(paymentId);
    expect((await leeward('ledger', '--from', '2027-02-03')).stdout).not.toContain(paymentId);
    expect((await leeward('refund', paymentId, '--reason', 'Ill')).stdout).toContain('$25.00');
    const again = await leeward('refund', paymentId, '--reason', 'Ill', '--json');
    expect([again.code, JSON.parse(again.stderr).code]).toEqual([1, 'not_refundable']);

    const { file } = await resultOf('audit-log', '--client', client.email, '--output', join(dataDir, 'audit.csv'));
    expect(readFileSync(file, 'utf8')).toContain(`operator,refundChargeAsOperator,${paymentId},${client.id}`);
    expect((await leeward('ledger', '--output', file)).stderr).toContain('already exists');
});

test('a flag shows how to reach the client, until it is acknowledged', async () => {
    await clinic.provider();
    const client = await newcomer(clinic);
    await fillIntake(client, 'baseline');
    await client.submitAssessment({ body: { instrument: 'PHQ9', answers: [0, 0, 0, 0, 0, 0, 0, 0, 2] } });
    await clinic.advance(0);

    const { stdout } = await leeward('flags');
    expect(stdout).toMatch(/YES: they have no provider\n.*\(212\) 555-0142\n.*New York\n.*Rami Haddad, Brother/);
    await resultOf('flags', 'acknowledge', /^Flag +(\S+)/m.exec(stdout)[1]);
    expect(await resultOf('flags', '--escalated')).toEqual([]);
});

test('a name cannot send control codes to the terminal', async () => {
    const displayName = 'Sam\u001b]0;x\u0007\u009b2J\u202e';
    const { provider } = await practice(clinic);
    const client = await clinic.client(provider, { displayName });
    await book(client, feb(8));

    for (const args of [['clients', 'list'], ['clients', 'list', '--json'], ['ledger'], ['discharge', client.id]]) {
        const { stdout, stderr } = await leeward(...args);
        expect(stdout + stderr).toContain(String.raw`Sam\u001b]0;x\u0007\u009b2J\u202e`);
    }
});

test('init and prices change only what they are given, and take text files as editors save them', async () => {
    const before = await resultOf('clinic');
    const notepad = fileWith(Buffer.from('\uFEFFWe’re careful.\r\n\r\nAlways.\r\n', 'utf16le'));

    await resultOf('init', '--on-call', '(212) 555-0199, Night@example.com', '--privacy-notice', notepad);
    await resultOf('prices', '--therapy-self-pay', '1,050.5');
    expect((await answering(['Harbor Light', ...Array(11).fill('')], 'init')).code).toBe(0);
    expect(await resultOf('clinic')).toEqual({
        ...before,
        name: 'Harbor Light',
        onCallEmail: 'night@example.com',
        onCallPhone: '+12125550199',
        prices: { ...before.prices, self_pay: { ...before.prices.self_pay, therapy50: 105_050 } },
        consent: { ...before.consent, en: { ...before.consent.en, privacy: 'We’re careful.\n\nAlways.' } },
        consentVersion: before.consentVersion + 1,
    });

    for (const content of ['%PDF-1.7', Buffer.from('Atención', 'latin1')]) {
        expect(await leeward('init', '--privacy-notice', fileWith(content))).toMatchObject({
            code: 2,
            stderr: expect.stringContaining('plain text, in UTF-8'),
        });
    }
});

test('a file that cannot be read is asked for again, and the answers before it are kept', async () => {
    const unreadable = [dataDir, join(fileWith(''), 'consent.txt'), join(dataDir, 'none')];
    const answers = ['Safe Harbor', ...Array(7).fill(''), ...unreadable, fileWith('By video.'), '', '', ''];

    const { stderr } = await answering(answers, 'init');
    expect(stderr).toMatch(/That is a folder[^]*not a directory[^]*none: there is no such file/);
    expect(await resultOf('clinic')).toMatchObject({
        name: 'Safe Harbor',
        consent: { en: { telehealth: 'By video.' } },
    });
});

test.for([
    ['a mistyped command', ['asign'], {}, 2, 'Did you mean assign?'],
    ['a missing argument', ['clients', 'show'], {}, 2, 'missing required argument'],
    ['an unknown person', ['clients', 'show', 'nobody@example.com'], {}, 1, 'No client has “nobody@example.com”'],
    [
        'plain HTTP',
        ['flags'],
        { LEEWARD_PUBLIC_URL: clinic.standIn.url.replace('https', 'http') },
        1,
        'must be an https://',
    ],
    ['a missing key', ['flags'], { LEEWARD_OPERATOR_KEY_FILE: join(dataDir, 'none') }, 1, 'finds no operator key'],
    [
        'a wrong key',
        ['flags'],
        { LEEWARD_OPERATOR_KEY_FILE: fileWith(Buffer.alloc(32).toString('base64')) },
        1,
        'does not take',
    ],
    ['missing settings', ['flags', '--settings', join(dataDir, 'none')], {}, 1, 'there is no such file'],
    [
        'an untrusted certificate',
        ['flags'],
        { LEEWARD_DATA_DIR: join(dataDir, 'none'), LEEWARD_OPERATOR_KEY_FILE: join(dataDir, 'operator.key') },
        3,
        'unknown authority',
    ],
])('%s is named as the cause', async ([, args, settings, code, cause]) => {
    const exit = await runCommand(args, { ...environment, ...settings });
    expect(exit).toEqual({ code, stdout: '', stderr: expect.stringContaining(cause) });
    expect(exit.stderr).not.toContain('    at ');
});

test('settings can come from a file, and a backup that breaks off leaves no file', async () => {
    const settings = fileWith(`# The clinic\nLEEWARD_DATA_DIR="${dataDir}"\n`);
    const folder = mkdtempSync(join(dataDir, 'test-'));
    const backUp = () => runCommand(['backup', folder], { LEEWARD_SETTINGS: settings, PORT: environment.PORT });

    clinic.setFaults({ api: { mode: 'drop' } });
    expect(await backUp()).toMatchObject({ code: 3, stderr: expect.stringContaining('broke before') });
    expect(readdirSync(folder)).toEqual([]);
    clinic.setFaults({});
    expect((await backUp()).code).toBe(0);
    expect(readdirSync(folder)).toEqual([expect.stringMatching(/^leeward-.*\.backup$/)]);
});

test('a mistyped name in the settings file is pointed out, without its value', async () => {
    const { code, stderr } = await leeward('flags', '--settings', fileWith('LEEWARD_DATABASE_URL=hunter2\nTZ=UTC'));
    expect([code, stderr]).toEqual([0, expect.stringMatching(/^LEEWARD_DATABASE_URL, in \S+ is not a setting.*\n$/)]);
    expect(stderr).not.toContain('hunter2');
});

test('the sample clinic’s coordinator assigns a client once they have waited a moment', async () => {
    await clinic.provider();
    const client = await newcomer(clinic);
    await fillIntake(client);

    for (const [wait, intakeStatus] of [
        [SECOND, 'submitted'],
        [MATCHING_TIME, 'complete'],
    ]) {
        await clinic.advance(wait);
        await matchWaitingClients(clinic.context);
        expect(await client.getMe()).toMatchObject({ intakeStatus });
    }
});
