/** The app has one microphone: one field may listen at a time, and none during a call. */
let interruptHolder: (() => void) | undefined;
let reservations = 0;

/** Takes the microphone from whichever field has it. False while a call has reserved it. */
export function claimMicrophone(interrupt: () => void): boolean {
    if (reservations > 0) return false;
    interruptHolder?.();
    interruptHolder = interrupt;
    return true;
}

export function releaseMicrophone(interrupt: () => void): void {
    if (interruptHolder === interrupt) interruptHolder = undefined;
}

/** Ends any dictation, keeping its text, and lets none start until the returned function is called. */
export function reserveMicrophone(): () => void {
    reservations += 1;
    interruptHolder?.();
    return () => {
        reservations -= 1;
    };
}
