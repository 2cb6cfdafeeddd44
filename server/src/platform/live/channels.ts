import { type TLiveEvent } from '@leeward/core/live/events';

import { type IChannel } from './bus';

export const TO_EVERYONE: IChannel<TLiveEvent> = { name: 'everyone' };

/** Every open app of one user. */
export const toUser = (userId: string): IChannel<TLiveEvent> => ({ name: `user ${userId}` });

/** Every open app of a provider's clients. */
export const toClientsOf = (providerId: string): IChannel<TLiveEvent> => ({ name: `clients of ${providerId}` });

/** Whatever is held open for one sign-in, which must close when it ends. */
export const toSignIn = (signInId: string): IChannel<'ended'> => ({ name: `sign-in ${signInId}` });
