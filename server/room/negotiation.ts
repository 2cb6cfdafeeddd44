import { SECOND } from '@leeward/core/time/units';
import { type IIceAccess, type TSignal } from '@leeward/core/video/signalling';

import { createTurns } from './turns';

/** Long enough for a first try through the relay on a slow network. */
const PATIENCE = 10 * SECOND;

export type TSignalContent = Pick<TSignal, 'description' | 'candidate'>;

export interface INegotiator {
    isPolite: boolean;
    /** Asked for each time, since credentials for the relay last only minutes. */
    ice: () => IIceAccess;
    send: (content: TSignalContent) => void;
}

/** WebRTC's "perfect negotiation", over a line that can lose messages. It keeps looking for a path until it has one. */
export class Negotiation {
    private readonly inTurn = createTurns();
    private retry: number | undefined;

    constructor(
        private readonly connection: RTCPeerConnection,
        private readonly side: INegotiator,
        private readonly beforeAnswer: () => Promise<void>,
    ) {
        connection.onnegotiationneeded = () => this.inTurn(() => this.offer());
        connection.onicecandidate = ({ candidate }) => {
            if (candidate) side.send({ candidate: { candidate: candidate.candidate, sdpMid: candidate.sdpMid } });
        };
        connection.addEventListener('connectionstatechange', () => {
            if (connection.connectionState === 'disconnected') this.mend();
            else this.mendLater();
        });
        this.mendLater();
    }

    receive({ description, candidate }: TSignalContent): void {
        if (description) this.inTurn(() => this.accept(description));
        // One that belongs to an offer that was passed over does not fit, and is not needed.
        if (candidate) this.inTurn(() => Promise.allSettled([this.connection.addIceCandidate(candidate)]));
    }

    /** Repeats an offer that got no answer, or looks for a new path if there is none. */
    mend(): void {
        const { connection } = this;
        if (connection.signalingState === 'have-local-offer') this.sendDescription();
        else if (connection.connectionState === 'connected' || connection.signalingState === 'closed') return;
        else if (connection.remoteDescription) connection.restartIce();
        this.mendLater();
    }

    private mendLater(): void {
        clearTimeout(this.retry);
        this.retry = window.setTimeout(() => this.mend(), PATIENCE);
    }

    private async offer(): Promise<void> {
        // The first offer is always the other side's, so that no call begins with a collision.
        const mustWait = this.side.isPolite && !this.connection.remoteDescription;
        if (!mustWait && this.connection.signalingState === 'stable') await this.describe();
    }

    private async accept(description: RTCSessionDescriptionInit): Promise<void> {
        const isOffer = description.type === 'offer';
        const hasOffered = this.connection.signalingState === 'have-local-offer';
        const isPassedOver = isOffer ? hasOffered && !this.side.isPolite : !hasOffered;
        if (isPassedOver) return;

        await this.connection.setRemoteDescription(description);
        if (!isOffer) return;
        await this.beforeAnswer();
        await this.describe();
    }

    private async describe(): Promise<void> {
        this.connection.setConfiguration({ ...this.connection.getConfiguration(), ...this.side.ice() });
        await this.connection.setLocalDescription();
        this.sendDescription();
    }

    /** It lists the candidates found so far, so that sending it again makes up for those too. */
    private sendDescription(): void {
        const { localDescription: description } = this.connection;
        if (description) this.side.send({ description });
    }
}
