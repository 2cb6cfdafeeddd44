import { HOUR, toIso } from '@leeward/core/time/units';
import { workingCard } from '@leeward/dev/cardGateway';
import { SAMPLE_CLINIC } from '@leeward/dev/sample/clinic';
import { outcomeOf } from '@leeward/test/support/api';
import { openClinic, START } from '@leeward/test/support/clinic';
import { uploadPhoto } from '@leeward/test/support/images';
import { ANSWERS, fillIntake, newcomer } from '@leeward/test/support/intake';
import { book, feb, practice } from '@leeward/test/support/scheduling';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { providerProfiles } from '@/accounts/tables';
import { publishConsent } from '@/clinic/consent';
import { inTransaction } from '@/platform/transaction';

const clinic = await openClinic();
await clinic.provider();

const savePersonal = (client, changes) => client.savePersonalDetails({ body: { ...ANSWERS.personal, ...changes } });
const faultsOf = (call) =>
    call.then(
        () => undefined,
        ({ fields }) => fields,
    );
const choose = (client, paymentMode) => outcomeOf(client.savePaymentChoice({ body: { paymentMode } }));

async function newcomerAt(step) {
    const client = await newcomer(clinic);
    await fillIntake(client, step);
    return client;
}

async function coordinatorMailAbout({ id }) {
    return (await clinic.mailTo(SAMPLE_CLINIC.coordinatorEmail)).filter(({ text }) => text.includes(id));
}

test('details are tidied as they are saved, and name the user', async () => {
    const client = await newcomer(clinic);
    expect(await client.getIntake()).toMatchObject({ intakeStatus: 'not_started', intakeStep: 0, legalName: '' });

    await savePersonal(client, {
        legalName: ' Noor  Haddad ',
        dateOfBirth: '14 mar 1990',
        phone: '212.555.0142',
        state: 'ny',
    });

    expect(await client.getIntake()).toMatchObject({ ...ANSWERS.personal, intakeStatus: 'in_progress', intakeStep: 1 });
    expect(await client.getMe()).toMatchObject({ displayName: 'Noor Haddad', phone: null });
    await savePersonal(client, { preferredName: 'Nora' });
    expect((await client.getMe()).displayName).toBe('Nora');
});

test('steps open in order, and saving earlier ones again, even at once, loses nothing', async () => {
    await expect((await newcomerAt('emergency')).submitIntake()).rejects.toThrow(
        'Please finish step 2 of your intake first.',
    );
    const client = await newcomerAt('payment');

    await Promise.all([
        savePersonal(client, { state: 'NJ' }),
        client.saveEmergencyContact({ body: { ...ANSWERS.emergency, emergencyName: 'Dina' } }),
    ]);

    expect(await client.getIntake()).toMatchObject({
        ...ANSWERS.reasons,
        state: 'NJ',
        emergencyName: 'Dina',
        intakeStep: 3,
    });
});

test.each([
    ['2009-02-01', 'America/New_York', '2027-02-01T04:59:59.999Z', false],
    ['2009-02-01', 'America/New_York', '2027-02-01T05:00:00Z', true],
    ['2009-02-01', 'Pacific/Honolulu', '2027-02-01T09:59:00Z', false],
    ['2009-02-01', 'Pacific/Guam', '2027-01-31T14:00:00Z', true],
    ['2012-02-29', 'America/Los_Angeles', '2030-03-01T07:59:00Z', false],
    ['2012-02-29', 'America/Los_Angeles', '2030-03-01T08:00:00Z', true],
])('born on %s and living in %s, at %s is of age: %s', async (dateOfBirth, timeZone, now, isOfAge) => {
    await clinic.setClock(now);
    const faults = await faultsOf(savePersonal(await newcomer(clinic, timeZone), { dateOfBirth }));
    expect(faults).toEqual(isOfAge ? undefined : { dateOfBirth: 'You must be 18 or older to use Leeward.' });
});

test('a state is served only while a working provider is licensed there', async () => {
    const { id } = await clinic.provider();
    const changeProvider = (changes) =>
        clinic.context.db.update(providerProfiles).set(changes).where(eq(providerProfiles.userId, id));
    await changeProvider({ licensedStates: ['VT'] });
    expect(await outcomeOf(savePersonal(await newcomer(clinic), { state: 'VT' }))).toBe('ok');

    await changeProvider({ retiredAt: START });

    const client = await newcomer(clinic);
    expect(await faultsOf(savePersonal(client, { state: 'VT' }))).toEqual({
        state: expect.stringContaining('licensed'),
    });
    expect(await client.getMe()).toMatchObject({ intakeStatus: 'not_started', displayName: '' });
});

test('insurance needs both sides of the client’s own card, and self-pay a payment card', async () => {
    const client = await newcomerAt('payment');
    const addSide = async (side, owner) =>
        outcomeOf(client.saveCardSide({ body: { side, uploadId: (await uploadPhoto(owner)).id } }));

    await addSide('front', client);
    expect(await addSide('back', await clinic.client())).toBe('404 not_found');
    expect(await choose(client, 'insurance')).toBe('422 insurance_card_required');
    await addSide('back', client);
    expect(await choose(client, 'insurance')).toBe('ok');

    expect(await choose(client, 'self_pay')).toBe('402 card_required');
    await client.saveCard({ body: workingCard() });
    expect(await choose(client, 'self_pay')).toBe('ok');
    expect((await client.getBilling()).prices).toEqual(SAMPLE_CLINIC.prices.self_pay);
    expect(await coordinatorMailAbout(client)).toEqual([]);
});

test('consent needs both boxes and the present texts, and keeps its version and first time', async () => {
    const client = await newcomerAt('consent');
    const { version: shown } = await client.getConsent();
    const agree = (version, privacy = true) => client.saveAgreement({ body: { telehealth: true, privacy, version } });
    expect(Object.keys(await faultsOf(agree(shown, false)))).toEqual(['privacy']);

    await inTransaction(clinic.context, (tx) =>
        publishConsent(tx, { en: { telehealth: 'New.', privacy: 'Also new.' } }),
    );
    expect(await outcomeOf(agree(shown))).toBe('409 consent_changed');

    await agree(shown + 1);
    await clinic.advance(HOUR);
    expect(await agree(shown + 1)).toMatchObject({ consentVersion: shown + 1, consentAt: toIso(START) });
});

test('changed texts are put to a client in care again, and each agreement stays on record', async () => {
    const { provider, client } = await practice(clinic);
    const discharged = await clinic.client(provider);
    await clinic.operator.dischargeClient({ params: discharged, body: {} });
    const agree = (version) => client.saveAgreement({ body: { telehealth: true, privacy: true, version } });
    const isAsked = async (person) => (await person.getMe()).isConsentOutdated;
    const setup = await clinic.operator.getClinicSetup();
    await agree(setup.consentVersion);
    await clinic.operator.saveClinicSetup({ body: setup });
    expect(await isAsked(client)).toBe(false);

    const consent = { en: { telehealth: 'Newer.', privacy: 'Newer too.' } };
    const { consentVersion } = await clinic.operator.saveClinicSetup({ body: { ...setup, consent } });
    expect(await Promise.all([client, discharged, provider].map(isAsked))).toEqual([true, false, false]);
    expect(await outcomeOf(book(client, feb(8)))).toBe('ok');

    await agree(consentVersion);
    expect(await isAsked(client)).toBe(false);
    const log = await clinic.operator.exportAuditLog({ query: { clientId: client.id } });
    expect(log.match(/(?<=saveAgreement,)\d+/g).map(Number)).toEqual([setup.consentVersion, consentVersion]);
});

test('finishing needs both questionnaires, and mails the coordinator once, with nothing personal', async () => {
    const client = await newcomerAt('baseline');
    await client.submitAssessment({ body: { instrument: 'PHQ9', answers: Array(9).fill(0) } });
    expect(await outcomeOf(client.submitIntake())).toBe('409 intake_incomplete');
    await client.submitAssessment({ body: { instrument: 'GAD7', answers: Array(7).fill(0) } });

    await Promise.all([client.submitIntake(), client.submitIntake()]);
    await clinic.advance(HOUR);

    expect(await client.submitIntake()).toMatchObject({ intakeStatus: 'submitted', submittedAt: toIso(START) });
    const [mail, ...more] = await coordinatorMailAbout(client);
    expect(more).toEqual([]);
    expect(mail.subject).toContain('waiting');
    expect(mail.subject + mail.text).not.toMatch(/Noor|Haddad|anxiety|New York|NY|@/);
});

test('a move out of the provider’s states stops booking and tells the coordinator, until the client moves back', async () => {
    const { client } = await practice(clinic);
    const booked = await book(client, feb(8));
    await savePersonal(client, { state: 'NJ' });
    expect(await coordinatorMailAbout(client)).toEqual([]);

    await savePersonal(client, { state: 'TX' });
    await savePersonal(client, { state: 'TX', phone: '512 555 0142' });

    expect(await client.getMe()).toMatchObject({ intakeStatus: 'complete', bookingBlock: 'state_not_covered' });
    expect(await outcomeOf(book(client, feb(9)))).toContain('state_not_covered');
    expect((await client.getAppointment({ params: booked })).status).toBe('scheduled');
    expect(await coordinatorMailAbout(client)).toMatchObject([{ subject: expect.stringContaining('moved') }]);

    await savePersonal(client, { state: 'NY' });
    expect(await outcomeOf(book(client, feb(9)))).toBe('ok');
});

test('after the intake, a new card photo or way of paying tells the coordinator, and a repeat does not', async () => {
    const client = await newcomerAt();
    await client.saveCard({ body: workingCard() });
    const { id: uploadId, url } = await uploadPhoto(client);

    for (let repeat = 0; repeat < 2; repeat++) {
        await client.saveCardSide({ body: { side: 'back', uploadId } });
        await choose(client, 'self_pay');
    }

    expect((await client.getIntake()).insuranceCard.backImageUrl).toBe(url);
    const mails = await coordinatorMailAbout(client);
    expect(mails.filter(({ subject }) => subject.includes('insurance'))).toHaveLength(2);
});
