import { AWAY_LIMIT, IDLE_LIMIT } from '@leeward/core/auth/policy';
import { MINUTE, SECOND } from '@leeward/core/time/units';

import { i18n } from '@/i18n';
import { lastActiveAt, markActive, onOtherInput } from '@/native/activity';
import { askForOwner } from '@/native/screenLock';
import { coverInSwitcher } from '@/native/switcherCover';
import { isAppVisible, onVisibilityChange } from '@/native/visibility';
import { closeCrisisSheet } from '@/stores/crisisStore';
import { useLockStore } from '@/stores/lockStore';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { signedInUser } from '@/stores/sessionStore';
import { toast } from '@/stores/toastStore';

import { logOut } from './authService';

const REVIEW_INTERVAL = 5 * SECOND;
const WARNING_LEAD = MINUTE;

/** Either way, so that setting the clock back keeps nothing open. */
const timeSince = (instant: number): number => Math.abs(Date.now() - instant);

function lockIf(isDue: boolean): void {
    const { isLocked, holds } = useLockStore.getState();
    if (!isDue || isLocked || holds > 0) return;
    // Left open, it would lie beneath the lock, and Get help now would seem to do nothing.
    closeCrisisSheet();
    toast.dismiss();
    useLockStore.setState({ isLocked: true });
}

export function isIdle(): boolean {
    return timeSince(lastActiveAt()) >= IDLE_LIMIT;
}

/** Timers sleep with the device, so a touch first asks whether it has come too late. */
export function noteInput(): void {
    lockIf(isIdle());
    if (!useLockStore.getState().isLocked) markActive();
}

/** Each review shows it afresh, so it stays up until it is answered. */
function warnIfNearlyIdle(): void {
    const isNear = timeSince(lastActiveAt()) >= IDLE_LIMIT - WARNING_LEAD;
    if (isNear && !useLockStore.getState().isLocked) toast.info(i18n.t('lock.soon'));
}

/** Locks the app when it is idle, and a client's also soon after they leave it. Returns the function that stops. */
export function armLock(): () => void {
    const awayLimit = signedInUser().role === 'client' ? AWAY_LIMIT : Infinity;
    let leftAt: number | null = null;

    const review = (): void => {
        // A call counts as use, for the browser's other tabs too.
        if (useLockStore.getState().holds > 0) markActive();
        if (!isAppVisible()) {
            leftAt ??= Date.now();
            return;
        }
        lockIf(isIdle() || (leftAt !== null && timeSince(leftAt) >= awayLimit));
        leftAt = null;
        warnIfNearlyIdle();
    };

    useLockStore.setState({ isArmed: true });
    review();
    const timer = setInterval(review, REVIEW_INTERVAL);
    const undo = [onVisibilityChange(review), onOtherInput(noteInput), coverInSwitcher()];
    return () => {
        clearInterval(timer);
        undo.forEach((each) => each());
        useLockStore.setState({ isArmed: false, isLocked: false });
    };
}

/** Keeps the app from locking, until the returned function is called. */
export function holdUnlocked(): () => void {
    useLockStore.setState(({ holds }) => ({ holds: holds + 1 }));
    return () => {
        markActive();
        useLockStore.setState(({ holds }) => ({ holds: holds - 1 }));
    };
}

/** On a device that cannot tell who is holding it, the way back in is a new code. */
export async function unlock(): Promise<undefined> {
    const answer = await askForOwner(i18n.t('lock.prompt'));
    if (answer === 'confirmed') {
        markActive();
        useLockStore.setState({ isLocked: false });
    } else if (answer === 'impossible') {
        await logOut('idle');
        usePreferenceStore.setState({ hasAppLock: false });
    }
}

/** A client's choice, which takes the phone's owner either way. Resolves to false if it needs a passcode first. */
export async function setAppLock(hasAppLock: boolean): Promise<boolean> {
    const answer = await askForOwner(i18n.t('lock.confirm'));
    if (answer === 'impossible' && hasAppLock) return false;
    markActive();
    if (answer !== 'refused') usePreferenceStore.setState({ hasAppLock });
    return true;
}
