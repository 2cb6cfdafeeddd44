import { type IPass, type TPhase, type TRoomEvent } from '@leeward/core/video/bridge';
import { STALLED_AFTER, type TClosure } from '@leeward/core/video/policy';
import { type IRoomView } from '@leeward/core/video/signalling';

import { tellApp } from './app';
import { type Devices } from './devices';
import { Line } from './line';
import { Link } from './link';
import { watchQuality } from './quality';
import { showOther } from './stage';

/** From Join until the room closes: a line to the server, and a link to whoever else is there. */
export class Call {
    private readonly line: Line;
    private link: Link | undefined;
    private view: IRoomView | undefined;
    private isLineUp = false;
    private isWeak = false;
    private isStalled = false;
    private isClosed = false;
    private stallTimer: number | undefined;
    private readonly told = new Map<string, string>();

    constructor(
        pass: IPass,
        private readonly devices: Devices,
    ) {
        this.line = new Line(pass, {
            onMessage: (message) => {
                if (message.type === 'room') this.see(message);
                else if (message.type === 'signal') this.link?.negotiation.receive(message);
                else this.close(message.closure);
            },
            onDrop: () => {
                this.isLineUp = false;
                this.report();
            },
        });
        this.report();
    }

    shareDevices(): void {
        this.link?.shareDevices();
        this.report();
    }

    hurry(): void {
        if (!this.isClosed) this.line.hurry();
    }

    leave(): void {
        this.line.send({ type: 'leave' });
        this.close('left');
    }

    private close(closure: TClosure): void {
        if (this.isClosed) return;
        this.isClosed = true;
        tellApp({ type: 'closed', closure });
        this.line.close();
        this.unlink();
        this.devices.close();
        showOther(false);
    }

    private see(view: IRoomView): void {
        const { other } = view;
        const before = this.view?.other;
        const mayHaveMissedSignals = !this.isLineUp || other?.lineId !== before?.lineId;
        this.view = view;
        this.isLineUp = true;

        if (other?.pageId !== before?.pageId) this.unlink();
        if (other?.lineId) {
            if (mayHaveMissedSignals) this.link?.negotiation.mend();
            this.link ??= this.linkTo(other.pageId, view);
        }
        this.report();
    }

    private linkTo(pageId: string, { isPolite, ice }: IRoomView): Link {
        const link = new Link(
            {
                isPolite,
                ice: () => this.view?.ice ?? ice,
                send: (content) => this.line.send({ type: 'signal', to: pageId, ...content }),
            },
            this.devices,
            () => this.report(),
        );
        watchQuality(link.connection, (isWeak) => {
            this.isWeak = isWeak;
            this.report();
        });
        return link;
    }

    private unlink(): void {
        this.link?.connection.close();
        this.link = undefined;
        this.isWeak = false;
        this.timeTrouble(false);
    }

    private get phase(): TPhase {
        const { link, view } = this;
        if (!this.isLineUp) return view ? 'reconnecting' : 'entering';
        if (!link) return 'waiting';
        if (link.isUp) return 'connected';
        if (!view?.other?.lineId) return 'participantAway';
        return link.hasConnected ? 'reconnecting' : 'participantJoined';
    }

    private timeTrouble(isInTrouble: boolean): void {
        if (isInTrouble) {
            this.stallTimer ??= window.setTimeout(() => {
                this.isStalled = true;
                this.report();
            }, STALLED_AFTER);
        } else {
            clearTimeout(this.stallTimer);
            this.stallTimer = undefined;
            this.isStalled = false;
        }
    }

    private report(): void {
        if (this.isClosed) return;
        const { link, phase } = this;
        this.timeTrouble(!link?.isUp && phase !== 'waiting');

        const theirs = link?.isUp ? link.theirs : undefined;
        const isShown = theirs?.isCameraOn === true && !this.devices.choices.isAudioOnly;
        showOther(isShown);
        this.tellChanges({
            phase: { type: this.isStalled ? 'stalled' : phase },
            participant: { type: 'participantChanged', participant: theirs ? { ...theirs, isShown } : null },
            quality: { type: 'quality', isWeak: this.isWeak },
        });
    }

    private tellChanges(events: Record<string, TRoomEvent>): void {
        for (const [subject, event] of Object.entries(events)) {
            const text = JSON.stringify(event);
            if (this.told.get(subject) !== text) tellApp(event);
            this.told.set(subject, text);
        }
    }
}
