import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { toast } from '@/stores/toastStore';

const BODY_PARAMETER = Platform.select({ ios: '&body=', default: '?body=' });

interface IDialler {
    call: (number: string) => void;
    text: (number: string, keyword: string) => void;
}

/** Hands over to the phone's own dialler or messages. A device with neither is told the number. */
export function useDialler(): IDialler {
    const { t } = useTranslation();
    const open = (url: string, number: string): void => {
        Linking.openURL(url).catch(() => toast.error(t('crisis.cannotOpen', { number })));
    };
    return {
        call: (number) => open(`tel:${number}`, number),
        text: (number, keyword) => open(`sms:${number}${keyword && BODY_PARAMETER + keyword}`, number),
    };
}
