import { type TPageMessage } from '@leeward/core/video/signalling';

import { type IContext } from '@/platform/context';
import { toSignIn, toUser } from '@/platform/live/channels';
import { inTransaction, type ITransaction } from '@/platform/transaction';
import { findAppointment, type IAppointmentRecord } from '@/scheduling/appointments/records';

import { type ILine, type ILineListener } from './line';
import { iceAccessFor } from './relay/access';
import { closureAtDoor, closureFor, type IRoom, otherThan, readRoom, SEEN_EVERY } from './room';
import { findSeat, takeSeat, touchSeat, type TSeat } from './seats';
import { onSignal, sendSignal } from './signals';

interface IPlace {
    seat: TSeat;
    appointment: IAppointmentRecord;
    pageId: string;
    seenAt: number;
}

/** One line's stay in a room, from its hello until it closes. */
export class Visit implements ILineListener {
    private place: IPlace | undefined;
    private subscriptions: (() => void)[] = [];

    constructor(
        private readonly context: IContext,
        private readonly line: ILine,
    ) {}

    async hear(message: TPageMessage): Promise<void> {
        const { context, line, place } = this;
        if (!place && message.type === 'hello') await this.admit(message);
        else if (!place || message.type === 'hello') line.close('refused');
        else if (message.type === 'signal') await sendSignal(context, place.seat, message);
        else if (message.type === 'beat') await this.markSeen(place);
        else await this.change(place, (tx) => touchSeat(tx, place.seat, line.id, { vacated: 'left' }));
    }

    async finish(isInterrupted: boolean): Promise<void> {
        const { line, place } = this;
        for (const unsubscribe of this.subscriptions) unsubscribe();
        if (place && !isInterrupted)
            await this.change(place, (tx) => touchSeat(tx, place.seat, line.id, { lineId: null }));
    }

    private async admit({ channel, token, pageId }: Extract<TPageMessage, { type: 'hello' }>): Promise<void> {
        const seat = await findSeat(this.context, token);
        const room = seat && (await this.findRoom(seat));
        const closure = seat && room?.appointment.videoChannel === channel ? closureAtDoor(room, seat) : 'refused';
        if (!room || closure) {
            this.line.close(closure ?? 'refused');
            return;
        }

        this.place = { seat, appointment: room.appointment, pageId, seenAt: room.now };
        // Its own arrival is the first change that it hears of, and so brings the page its first view of the room.
        this.follow(this.place);
        await this.change(this.place, (tx) => takeSeat(tx, seat, pageId, this.line.id));
    }

    private follow(place: IPlace): void {
        const { context, line } = this;
        const { seat, pageId } = place;
        const review = (): void => line.inTurn(() => this.review(place));
        this.subscriptions = [
            context.bus.subscribe(toSignIn(seat.signInId), review),
            context.bus.subscribe(toUser(seat.userId), ({ id }) => {
                if (id === seat.appointmentId) review();
            }),
            // In turn, so that a page hears of a newcomer before it hears from them.
            onSignal(context, seat, (signal) => {
                if (signal.to === pageId) line.inTurn(() => line.send(signal));
            }),
        ];
    }

    /** The new view also renews the page's credentials for the relay. */
    private async markSeen(place: IPlace): Promise<void> {
        const now = this.context.clock.now();
        if (now - place.seenAt < SEEN_EVERY) return;
        place.seenAt = now;
        await touchSeat(this.context, place.seat, this.line.id);
        await this.review(place);
    }

    /** Tells the page who is in the room now, or why it has to go. */
    private async review({ seat: taken, pageId }: IPlace): Promise<void> {
        const { context, line } = this;
        const room = await this.findRoom(taken);
        const seat = room?.seats.find(({ id }) => id === taken.id);
        if (!room || !seat) {
            line.close('refused');
            return;
        }

        const closure = closureFor(room, seat) ?? (seat.pageId === pageId ? null : 'replaced');
        const other = otherThan(seat.role, room);
        if (closure) line.close(closure);
        else if (seat.lineId !== line.id) line.cut();
        else
            line.send({
                type: 'room',
                isPolite: seat.role === 'client',
                ice: iceAccessFor(context.settings, `seat-${seat.id}`),
                other: other?.pageId ? { pageId: other.pageId, lineId: other.lineId } : null,
            });
    }

    private async findRoom({ appointmentId }: TSeat): Promise<IRoom | undefined> {
        const appointment = await findAppointment(this.context, appointmentId);
        return appointment && readRoom(this.context, appointment);
    }

    /** Both people's lines and apps hear of it, whichever server they are on. */
    private change({ appointment }: IPlace, work: (tx: ITransaction) => Promise<void>): Promise<void> {
        const { id, clientId, providerId } = appointment;
        return inTransaction(this.context, async (tx) => {
            await work(tx);
            for (const userId of [clientId, providerId]) tx.publish(toUser(userId), { topic: 'calls', id });
        });
    }
}
