/** Each thing that a clinic is set up with: its flag, its question, and its place in the set-up. */

import { email } from '@leeward/core/api/fields';
import { consentText } from '@leeward/core/clinic/schemas';
import { clinicSetupSchema, type TClinicSetup } from '@leeward/core/operator/schemas';
import { type TPaymentMode } from '@leeward/core/payments/schemas';
import { phone, spellPhone } from '@leeward/core/phone/phone';
import { type TAppointmentType } from '@leeward/core/scheduling/policy';
import { type TLanguage } from '@leeward/core/text/languages';
import { type Command, InvalidArgumentError, Option } from 'commander';

import { spellAddresses, spellDollars, spellSession } from '@/cli/terminal/spelling';
import { inColumns } from '@/cli/terminal/tables';
import { readDollars, readerOf, type TReader } from '@/cli/values';

import { readTextFile } from './textFile';

type TEdit = (setup: TClinicSetup) => unknown;

export interface ISetupField {
    flag: string;
    label: string;
    /** The label, with how to answer. */
    question: string;
    read: TReader<TEdit>;
    show: (setup: TClinicSetup) => string;
}

interface IFieldRules<TValue> {
    hint?: string;
    read: TReader<TValue>;
    set: (setup: TClinicSetup, value: TValue) => unknown;
    show: ISetupField['show'];
}

function field<TValue>(flag: string, label: string, { hint, read, set, show }: IFieldRules<TValue>): ISetupField {
    const readEdit: TReader<TEdit> = (typed) => {
        const value = read(typed);
        return (setup) => set(setup, value);
    };
    return { flag, label, question: hint ? `${label} (${hint})` : label, read: readEdit, show };
}

function price(flag: string, mode: TPaymentMode, type: TAppointmentType): ISetupField {
    return field(`${flag} <dollars>`, `${mode === 'insurance' ? 'Copay' : 'Self-pay price'}, ${spellSession(type)}`, {
        read: readDollars,
        set: ({ prices }, cents) => (prices[mode][type] = cents),
        show: ({ prices }) => spellDollars(prices[mode][type]),
    });
}

function document(flag: string, label: string, language: TLanguage, kind: 'telehealth' | 'privacy'): ISetupField {
    return field(`${flag} <file>`, label, {
        hint: 'a text file',
        read: (typed) => readerOf(consentText)(readTextFile(typed)),
        set: ({ consent }, text) => ((consent[language] ??= { telehealth: '', privacy: '' })[kind] = text),
        show({ consent }) {
            const words = consent[language]?.[kind].split(/\s+/);
            return words ? `${words.length} words: ${words.slice(0, 6).join(' ')}…` : 'none';
        },
    });
}

function readOnCall(typed: string): Pick<TClinicSetup, 'onCallEmail' | 'onCallPhone'> {
    const addresses = typed.split(/[,;]/);
    const [onCallEmail = null] = addresses.flatMap((address) => email.safeParse(address).data ?? []);
    const [onCallPhone = null] = addresses.flatMap((address) => phone.safeParse(address).data ?? []);
    if ([onCallEmail, onCallPhone].filter(Boolean).length === addresses.length) return { onCallEmail, onCallPhone };
    throw new InvalidArgumentError('Give an e-mail address, a mobile number with its area code, or one of each.');
}

export const PRICE_FIELDS = [
    price('--therapy-copay', 'insurance', 'therapy50'),
    price('--check-in-copay', 'insurance', 'checkin25'),
    price('--therapy-self-pay', 'self_pay', 'therapy50'),
    price('--check-in-self-pay', 'self_pay', 'checkin25'),
];

export const REQUIRED_FIELDS = [
    field<string>('--name <name>', 'Clinic’s name', {
        read: readerOf(clinicSetupSchema.shape.name),
        set: (setup, name) => (setup.name = name),
        show: (setup) => setup.name,
    }),
    field<string>('--phone <number>', 'Number that the clinic calls from', {
        read: readerOf(phone),
        set: (setup, number) => (setup.phone = number),
        show: (setup) => spellPhone(setup.phone),
    }),
    field<string>('--coordinator <e-mail>', 'Coordinator’s e-mail address', {
        read: readerOf(email),
        set: (setup, address) => (setup.coordinatorEmail = address),
        show: (setup) => setup.coordinatorEmail,
    }),
    field('--on-call <address>', 'On-call address', {
        hint: 'e-mail, phone, or both with a comma',
        read: readOnCall,
        set: (setup, addresses) => Object.assign(setup, addresses),
        show: (setup) => spellAddresses({ email: setup.onCallEmail, phone: setup.onCallPhone }),
    }),
    ...PRICE_FIELDS,
    document('--telehealth-consent', 'Telehealth consent', 'en', 'telehealth'),
    document('--privacy-notice', 'Privacy notice', 'en', 'privacy'),
];

export const SPANISH_FIELDS = {
    telehealth: document('--telehealth-consent-es', 'Spanish telehealth consent', 'es', 'telehealth'),
    privacy: document('--privacy-notice-es', 'Spanish privacy notice', 'es', 'privacy'),
};

export function withFlagsFor(fields: ISetupField[], command: Command): Command {
    for (const { flag, question, read } of fields) command.option(flag, question, read);
    return command;
}

export function editGivenTo(command: Command, { flag }: ISetupField): TEdit | undefined {
    return command.getOptionValue(new Option(flag).attributeName()) as TEdit | undefined;
}

export function showFields(fields: ISetupField[], setup: TClinicSetup): string[] {
    return inColumns(fields.map(({ label, show }) => [label, show(setup)]));
}
