import { type TClinicSetup } from '@leeward/core/operator/schemas';
import { Command, Option } from 'commander';

import { call, readSetup } from '@/cli/api/client';
import { remark, report } from '@/cli/terminal/output';
import { ask, askWhether } from '@/cli/terminal/questions';
import { keyAdvice } from '@/cli/upkeep/keyAdvice';
import { readLocations } from '@/platform/settings';

import {
    editGivenTo,
    type ISetupField,
    REQUIRED_FIELDS,
    showFields,
    SPANISH_FIELDS,
    withFlagsFor,
} from './setupFields';

const ALL_FIELDS = [...REQUIRED_FIELDS, ...Object.values(SPANISH_FIELDS)];

const BLANK: TClinicSetup = {
    name: '',
    phone: '',
    coordinatorEmail: '',
    onCallEmail: null,
    onCallPhone: null,
    prices: { insurance: { therapy50: 0, checkin25: 0 }, self_pay: { therapy50: 0, checkin25: 0 } },
    consent: { en: { telehealth: '', privacy: '' } },
};

async function askFor({ question, flag, read }: ISetupField, setup: TClinicSetup): Promise<void> {
    await ask(`${question}:`, flag, (answer) => read(answer)(setup));
}

async function review(setup: TClinicSetup): Promise<void> {
    remark(['Press Enter to keep what is in brackets.']);
    for (const { question, read, show } of ALL_FIELDS) {
        const prompt = `${question} [${show(setup)}]:`;
        await ask(prompt, 'a flag for each thing to change', (answer) => answer.trim() && read(answer)(setup));
    }
}

async function waitForKeyCopy(): Promise<void> {
    remark(['', ...keyAdvice(readLocations(process.env).masterKeyFile)]);
    while (!(await askWhether('Is a copy of the master key kept elsewhere?', '--key-is-saved')))
        remark(['Make that copy now, from another terminal. Your answers wait here.']);
}

export const clinicCommand = new Command('clinic')
    .description('Show what the clinic is set up with')
    .action(async (_options, command: Command) => {
        const setup = await readSetup();
        report(command, setup, showFields(ALL_FIELDS, setup));
    });

export const initCommand = withFlagsFor(ALL_FIELDS, new Command('init'))
    .summary('Set the clinic up, which opens sign-up, or change its details')
    .description('Set the clinic up, asking for whatever no flag gives. Afterwards, a flag changes that one thing.')
    .addOption(
        new Option('--no-spanish', 'Remove the Spanish texts').conflicts(['telehealthConsentEs', 'privacyNoticeEs']),
    )
    .option('--key-is-saved', 'Confirm that a copy of the master key is kept elsewhere')
    .action(async ({ spanish, keyIsSaved }: { spanish: boolean; keyIsSaved?: true }, command: Command) => {
        const present = await call('getClinicSetup', {});
        const setup = present ?? BLANK;

        for (const field of ALL_FIELDS) editGivenTo(command, field)?.(setup);
        const isUnflagged = (field: ISetupField): boolean => !editGivenTo(command, field);
        if (!present) for (const field of REQUIRED_FIELDS.filter(isUnflagged)) await askFor(field, setup);
        else if (spanish && ALL_FIELDS.every(isUnflagged)) await review(setup);

        if (!spanish) delete setup.consent.es;
        for (const kind of ['telehealth', 'privacy'] as const) {
            if (setup.consent.es?.[kind] === '') await askFor(SPANISH_FIELDS[kind], setup);
        }

        if (!present && !keyIsSaved) await waitForKeyCopy();

        const saved = await call('saveClinicSetup', { body: setup });
        report(command, saved, [
            ...showFields(ALL_FIELDS, saved),
            '',
            `Saved. Clients agree to version ${saved.consentVersion} of the texts.`,
            ...(present ? [] : ['Sign-up is open. Next: leeward providers add']),
        ]);
    });
