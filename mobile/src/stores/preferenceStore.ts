import { create } from 'zustand';

/** Choices that belong to the phone and outlast any sign-in. Nothing personal goes here. */
export interface IPreferences {
    /** The profile's zone and the phone's, when the offer to switch was last declined. */
    declinedZoneSwitch: string | null;
    /** The user has read who may process the audio, and went on. */
    hasAgreedToDictation: boolean;
}

export const usePreferenceStore = create<IPreferences>(() => ({
    declinedZoneSwitch: null,
    hasAgreedToDictation: false,
}));
