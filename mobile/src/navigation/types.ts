import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Parameters become part of the URL: ids and dates, never what someone wrote. */
export interface IStackParams {
    Tabs: NavigatorScreenParams<TTabParams> | undefined;
    Welcome: undefined;
    Code: undefined;
    Profile: undefined;
    SignInAddress: { kind: string };
    Devices: undefined;
    Deletion: undefined;
    Intake: undefined;
    PersonalDetails: undefined;
    EmergencyContact: undefined;
    AgreedTexts: undefined;
    NewConsent: undefined;
    PaymentChoice: undefined;
    Appointment: { id: string };
    ProposeTime: { id: string };
    RateSession: { id: string };
    Video: { id: string };
    OutsideHours: undefined;
    Questionnaire: { instrument: string };
    Result: { id: string };
    Chart: { id: string };
    Book: { date?: string } | undefined;
    /** With `to`, the earlier time on offer, it opens on the move to that time. */
    Reschedule: { id: string; to?: string };
    Payments: undefined;
    NewEntry: undefined;
    JournalEntry: { id: string };
    Thread: { id: string };
}

export interface ITabParams {
    Home: undefined;
    Calendar: undefined;
    Journal: undefined;
    Progress: undefined;
    Today: undefined;
    Clients: undefined;
    Hours: undefined;
    Messages: undefined;
}

// React Navigation takes type aliases, not interfaces.
export type TStackParams = Pick<IStackParams, keyof IStackParams>;
type TTabParams = Pick<ITabParams, keyof ITabParams>;

export type TScreenProps<TName extends keyof IStackParams> = NativeStackScreenProps<TStackParams, TName>;
export type TTabProps<TName extends keyof ITabParams> = BottomTabScreenProps<TTabParams, TName>;
