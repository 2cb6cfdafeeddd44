/** Carries signals to the other person's server. An offer can be larger than a message on the bus, so it goes in pieces. */

import { type TRole } from '@leeward/core/accounts/schemas';
import { type TSignal } from '@leeward/core/video/signalling';

import { type IContext } from '@/platform/context';
import { type IChannel } from '@/platform/live/bus';
import { inTransaction } from '@/platform/transaction';

import { type TSeat } from './seats';

interface IPiece {
    index: number;
    count: number;
    /** Base64, whose size does not depend on what JSON would escape. */
    text: string;
}

const PIECES = /.{1,7000}/g;

const sentBy = (role: TRole, appointmentId: string): IChannel<IPiece> => ({ name: `${role} in ${appointmentId}` });

/** Pieces that commit together arrive together, and in order. */
export function sendSignal(context: IContext, { role, appointmentId }: TSeat, signal: TSignal): Promise<void> {
    const pieces = Buffer.from(JSON.stringify(signal)).toString('base64').match(PIECES) ?? [];
    return inTransaction(context, (tx) => {
        pieces.forEach((text, index) => tx.publish(sentBy(role, appointmentId), { index, count: pieces.length, text }));
        return Promise.resolve();
    });
}

export function onSignal({ bus }: IContext, seat: TSeat, listener: (signal: TSignal) => void): () => void {
    let pieces: string[] = [];
    return bus.subscribe(sentBy(seat.role === 'client' ? 'provider' : 'client', seat.appointmentId), (piece) => {
        if (piece.index === 0) pieces = [];
        // A subscription that began part-way through a signal never reaches its count.
        if (pieces.push(piece.text) === piece.count)
            listener(JSON.parse(Buffer.from(pieces.join(''), 'base64').toString()) as TSignal);
    });
}
