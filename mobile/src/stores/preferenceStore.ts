import { create } from 'zustand';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Choices that belong to the phone and outlast any sign-in. Nothing personal goes here. */
export interface IPreferences {
    appearance: (typeof APPEARANCES)[number];
    /** A client's choice. A provider's app always locks. */
    hasAppLock: boolean;
    hasDeclinedNotifications: boolean;
    /** The profile's zone and the phone's, when the offer to switch was last declined. */
    declinedZoneSwitch: string | null;
    /** The user has read who may process the audio, and went on. */
    hasAgreedToDictation: boolean;
}

export const usePreferenceStore = create<IPreferences>(() => ({
    appearance: 'system',
    hasAppLock: false,
    hasDeclinedNotifications: false,
    declinedZoneSwitch: null,
    hasAgreedToDictation: false,
}));
