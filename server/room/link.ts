import { type IChoices } from '@leeward/core/video/bridge';

import { type Devices } from './devices';
import { type INegotiator, Negotiation } from './negotiation';
import { playOther } from './stage';

/** The encrypted connection to one page of the other person's. It needs the server only to find a path. */
export class Link {
    readonly connection: RTCPeerConnection;
    readonly negotiation: Negotiation;
    /** What they are sending, once they have said. */
    theirs: IChoices | undefined;
    hasConnected = false;

    private readonly notes: RTCDataChannel;
    /** Sound and picture that name one stream are played in step. */
    private readonly stream = new MediaStream();

    constructor(
        side: INegotiator,
        private readonly devices: Devices,
        onChange: () => void,
    ) {
        const connection = new RTCPeerConnection({ ...side.ice(), bundlePolicy: 'max-bundle' });
        this.connection = connection;
        this.negotiation = new Negotiation(connection, side, () => this.sendBack());
        connection.ontrack = ({ track }) => playOther(track);
        connection.onconnectionstatechange = () => {
            this.hasConnected ||= this.isUp;
            onChange();
        };

        // Both kinds from the start, so that a camera can come on later with no new offer.
        if (!side.isPolite)
            for (const kind of ['audio', 'video']) connection.addTransceiver(kind, { streams: [this.stream] });

        this.notes = connection.createDataChannel('choices', { negotiated: true, id: 0 });
        this.notes.onopen = () => this.shareDevices();
        this.notes.onmessage = ({ data }: MessageEvent<string>) => {
            this.theirs = JSON.parse(data) as IChoices;
            void this.sendTracks();
            onChange();
        };
        this.shareDevices();
    }

    get isUp(): boolean {
        return this.connection.connectionState === 'connected';
    }

    shareDevices(): void {
        void this.sendTracks();
        const { microphone, camera, choices } = this.devices;
        const ours: IChoices = {
            isMuted: choices.isMuted || !microphone || microphone.muted,
            isCameraOn: camera !== null && !camera.muted,
            isAudioOnly: choices.isAudioOnly,
        };
        if (this.notes.readyState === 'open') this.notes.send(JSON.stringify(ours));
    }

    /** What an offer creates only receives, until it is told to send as well. */
    private sendBack(): Promise<void> {
        for (const transceiver of this.connection.getTransceivers()) {
            if (transceiver.direction === 'sendrecv') continue;
            transceiver.direction = 'sendrecv';
            transceiver.sender.setStreams(this.stream);
        }
        return this.sendTracks();
    }

    private async sendTracks(): Promise<void> {
        const { microphone, camera } = this.devices;
        const picture = this.theirs?.isAudioOnly ? null : camera;
        await Promise.allSettled(
            this.connection
                .getTransceivers()
                .map(({ sender, receiver }) =>
                    sender.replaceTrack(receiver.track.kind === 'audio' ? microphone : picture),
                ),
        );
    }
}
