import { SECOND } from '@leeward/core/time/units';

const READ_EVERY = 2 * SECOND;
const WORST_LOSS = 0.08;
const WORST_ROUND_TRIP_SECONDS = 0.8;
/** Slow to warn and slower to relent, so that the offer of audio only does not flicker. */
const READINGS_TO_CHANGE = { toWeak: 3, toGood: 5 };

interface IReading {
    /** Incoming packets, since the call began. */
    received: number;
    lost: number;
    /** The share of our packets that the other side missed lately. */
    outgoingLoss: number;
    roundTripSeconds: number;
}

type TStats = RTCStats & Partial<Record<'packetsReceived' | 'packetsLost' | 'fractionLost' | 'roundTripTime', number>>;

const NOTHING: IReading = { received: 0, lost: 0, outgoingLoss: 0, roundTripSeconds: 0 };

/** Goes by the sound, which always flows and matters most. */
function readingOf(report: RTCStatsReport): IReading {
    const sound = [...(report.values() as Iterable<TStats & { kind?: string }>)].filter(({ kind }) => kind === 'audio');
    const incoming = sound.find(({ type }) => type === 'inbound-rtp');
    const outgoing = sound.find(({ type }) => type === 'remote-inbound-rtp');
    return {
        received: incoming?.packetsReceived ?? 0,
        lost: incoming?.packetsLost ?? 0,
        outgoingLoss: outgoing?.fractionLost ?? 0,
        roundTripSeconds: outgoing?.roundTripTime ?? 0,
    };
}

/** Takes each reading in turn, and says whether the link counts as weak after it. */
export function createJudge(): (reading: IReading) => boolean {
    let last = NOTHING;
    let isWeak = false;
    let contrary = 0;

    return (reading) => {
        const lost = reading.lost - last.lost;
        const loss = Math.max(lost / Math.max(lost + reading.received - last.received, 1), reading.outgoingLoss);
        const isPoor = loss > WORST_LOSS || reading.roundTripSeconds > WORST_ROUND_TRIP_SECONDS;
        last = reading;

        contrary = isPoor === isWeak ? 0 : contrary + 1;
        if (contrary >= READINGS_TO_CHANGE[isWeak ? 'toGood' : 'toWeak']) [isWeak, contrary] = [isPoor, 0];
        return isWeak;
    };
}

/** Until the connection is closed. */
export function watchQuality(connection: RTCPeerConnection, onVerdict: (isWeak: boolean) => void): void {
    const judge = createJudge();
    const timer = setInterval(() => {
        if (connection.signalingState === 'closed') clearInterval(timer);
        else void connection.getStats().then((report) => onVerdict(judge(readingOf(report))));
    }, READ_EVERY);
}
