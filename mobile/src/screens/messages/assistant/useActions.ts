import type { TAction } from '@leeward/core/messaging/actions';
import { spellPhone } from '@leeward/core/phone/phone';
import Camera from 'lucide-react-native/icons/camera';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { useDialler } from '@/components/shell/useDialler';
import type { TIcon } from '@/components/ui';
import type { IOutbox, TSaying } from '@/hooks/messages/useOutbox';
import { useThreads } from '@/hooks/messages/useThreads';
import { useClinic } from '@/hooks/useClinic';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openCrisisSheet } from '@/stores/crisisStore';

import { OfferPhotoContext } from './PhotoChoice';

interface IActionButton {
    label: string;
    icon?: TIcon;
    /** It adds to the conversation, where the others lead out of it. */
    isReply?: boolean;
    onPress: () => void;
}

const SCREENS = {
    book: 'Book',
    openPayments: 'Payments',
    openInsurance: 'PaymentChoice',
    openPrivacyNotice: 'AgreedTexts',
    openProfile: 'Profile',
    openDeletion: 'Deletion',
} as const;

/** Turns the assistant's actions into buttons. One that leads nowhere any more, or is new to this app, gets none. */
export function useActions({ send }: IOutbox): (action: TAction) => IActionButton | undefined {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const offerPhoto = use(OfferPhotoContext);
    const { firstName } = useSessionWords();
    const { call } = useDialler();
    const { provider } = useUser();
    const phone = useClinic().data?.phone;
    const providerThread = useThreads().data?.find(({ kind }) => kind === 'provider');

    const reply = (saying: TSaying): IActionButton => ({
        label: saying.text,
        isReply: true,
        onPress: () => send(saying),
    });

    return (action) => {
        switch (action.kind) {
            case 'ask':
                return reply({ text: t(`assistant.ask.${action.topic}`), topic: action.topic });
            case 'fileCard':
                return reply({ text: t(`assistant.fileCard.${action.side}`), cardPhoto: action });
            case 'addPhoto':
                return { label: t('assistant.addPhoto'), icon: Camera, isReply: true, onPress: offerPhoto };
            case 'getHelp':
                return { label: t('safety.talkNow'), icon: LifeBuoy, onPress: () => openCrisisSheet() };
            case 'callClinic':
                if (!phone) return undefined;
                return {
                    label: t('booking.call', { number: spellPhone(phone) }),
                    icon: Phone,
                    onPress: () => call(phone),
                };
            case 'messageProvider':
                if (!provider || !providerThread) return undefined;
                return {
                    label: t('messages.writeTo', { name: firstName(provider) }),
                    icon: MessageCircle,
                    onPress: () => navigation.push('Thread', { id: providerThread.id }),
                };
            case 'takeQuestionnaire':
                return {
                    label: t(`assessments.names.${action.instrument}`),
                    onPress: () => navigation.navigate('Questionnaire', { instrument: action.instrument }),
                };
            case 'openAppointment':
            case 'reviewCancelling':
            case 'reschedule': {
                const screen = action.kind === 'reschedule' ? 'Reschedule' : 'Appointment';
                return {
                    label: t(`assistant.open.${action.kind}`),
                    onPress: () => navigation.navigate(screen, { id: action.id }),
                };
            }
            case 'book':
            case 'openPayments':
            case 'openInsurance':
            case 'openPrivacyNotice':
            case 'openProfile':
            case 'openDeletion': {
                const screen = SCREENS[action.kind];
                return { label: t(`assistant.open.${action.kind}`), onPress: () => navigation.navigate(screen) };
            }
        }
    };
}
