import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSessionWords } from '@/components/appointments';
import { Avatar, Button, Chip, Panel, Sheet, Text } from '@/components/ui';
import { useIntakeDraft } from '@/hooks/intake/useIntakeDraft';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Opens over Home, once, for a client who was waiting to be matched. */
export function ProviderIntroduction(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const words = useSessionWords();
    const { provider, bookingBlock } = useUser();
    const { draft, changeDraft } = useIntakeDraft();
    if (!provider || bookingBlock) return null;

    const close = (): void => changeDraft(() => ({}));
    const book = (): void => {
        close();
        navigation.navigate('Book');
    };

    return (
        <Sheet title={t('matching.meet')} isOpen={draft?.isAwaitingProvider ?? false} onClose={close}>
            <View className="items-center gap-2 py-2">
                <Avatar name={provider.displayName} size="xl" tone="sun" />
                <Text variant="heading" className="mt-1 text-center">
                    {words.providerName(provider)}
                </Text>
                <Chip icon={ShieldCheck} tone="success" label={t('matching.licensedHere')} className="self-center" />
            </View>
            {!!provider.bio && (
                <Panel>
                    <Text>{provider.bio}</Text>
                </Panel>
            )}
            <Button icon={CalendarPlus} label={t('matching.book')} onPress={book} />
            <Button variant="ghost" label={t('matching.later')} onPress={close} />
        </Sheet>
    );
}
