import { phone } from '@leeward/core/phone/phone';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { TContactOutcome } from './contactOutcome';

/** Looks for the number and not the name, since people rename this contact to keep it discreet. */
export async function saveContact(name: string, number: string): Promise<TContactOutcome> {
    if (!(await requestPermissionsAsync()).granted) return 'denied';

    const known = (await Contact.getAllDetails([ContactField.PHONES])).flatMap(({ phones }) => phones);
    if (known.some((entry) => phone.safeParse(entry.number).data === number)) return 'present';

    await Contact.create({ givenName: name, phones: [{ label: 'main', number }] });
    return 'saved';
}
