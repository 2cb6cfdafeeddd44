import { MINUTE } from '../time/units';

export const MAX_MESSAGE_LENGTH = 4000;

/** How long a message stays unread before an e-mail or SMS follows it. */
export const UNREAD_NOTICE_DELAY = 15 * MINUTE;
