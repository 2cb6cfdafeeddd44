/** Stands in for the Java and Objective-C halves of @react-native-voice/voice, with their hazards. */
type TReply = (...values: unknown[]) => void;

interface IReactNative {
    Platform: { OS: string };
    NativeModules: Record<string, unknown>;
    DeviceEventEmitter: { emit: (name: string, payload?: unknown) => void };
}

const REPLY_MS = 5;
const OPENING_MS = 40;

const IOS_REFUSALS = {
    denied: 'User denied access to speech recognition',
    restricted: 'Speech recognition restricted on this device',
};

export class NativeVoice {
    isMicrophoneOpen = false;
    hasService = true;
    refusal: keyof typeof IOS_REFUSALS | undefined;
    starts: { locale: string; options?: unknown }[] = [];
    stops = 0;

    private readonly isIos: boolean;
    private readonly emitter: IReactNative['DeviceEventEmitter'];
    private opening: ReturnType<typeof setTimeout> | undefined;

    constructor({ Platform, NativeModules, DeviceEventEmitter }: IReactNative) {
        this.isIos = Platform.OS === 'ios';
        this.emitter = DeviceEventEmitter;
        NativeModules[this.isIos ? 'Voice' : 'RCTVoice'] = this;
    }

    emit(event: string, payload?: unknown): void {
        this.emitter.emit(`onSpeech${event}`, payload);
    }

    /** The three events of one update on iOS. */
    update(text: string, isFinal = false): void {
        this.emit('Results', { value: [text] });
        this.emit('PartialResults', { value: [text, 'a worse guess'] });
        this.emit('Recognized', { isFinal });
    }

    fail(number: number): void {
        const code = this.isIos ? 'recognition_fail' : String(number);
        this.emit('Error', { error: { code, message: `${number}/Didn't understand, please try again.` } });
    }

    addListener = (): void => undefined;
    removeListeners = (): void => undefined;

    isSpeechAvailable(reply: TReply): void {
        reply(this.isIos ? !this.refusal : this.hasService);
    }

    startSpeech(locale: string, ...rest: [TReply] | [unknown, TReply]): void {
        const [options, reply] = rest.length === 1 ? [undefined, rest[0]] : rest;
        this.starts.push({ locale, options });
        if (this.isIos && this.isMicrophoneOpen) {
            this.emit('Error', { error: { message: 'Speech recognition already started!' } });
            return;
        }
        setTimeout(reply, REPLY_MS, false);
        this.opening = setTimeout(() => this.open(), OPENING_MS);
    }

    stopSpeech(reply: TReply): void {
        this.stops += 1;
        setTimeout(reply, REPLY_MS, false);
    }

    destroySpeech(reply: TReply): void {
        // iOS goes through with a start that it has accepted.
        if (!this.isIos) clearTimeout(this.opening);
        this.isMicrophoneOpen = false;
        setTimeout(reply, REPLY_MS, false);
    }

    private open(): void {
        this.isMicrophoneOpen = !this.refusal;
        if (!this.refusal) this.emit('Start', this.isIos ? undefined : { error: false });
        else if (this.isIos) this.emit('Error', { error: { message: IOS_REFUSALS[this.refusal] } });
        else this.fail(9);
    }
}
