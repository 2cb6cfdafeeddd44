import { MAX_FUTURE_APPOINTMENTS } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionWords } from '@/components/appointments';
import { BookingBlocked, EarlierTimeBanner } from '@/components/booking';
import { QueryView } from '@/components/feedback';
import { Hero } from '@/components/shell';
import { Button, Hint, type IButtonProps, Skeleton, Text } from '@/components/ui';
import { comingOf, isAtCap } from '@/hooks/appointments/coming';
import { usePrefetchBilling } from '@/hooks/payments/useBilling';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function BookButton({ variant }: Pick<IButtonProps, 'variant'>): ReactElement {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    return (
        <Button
            label={t('booking.book.title')}
            icon={Plus}
            variant={variant}
            isDisabled={useIsOffline()}
            onPress={() => navigation.navigate('Book')}
        />
    );
}

function NothingBooked({ providerName }: { providerName: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <Hero
            label={t('home.next')}
            action={<BookButton variant="on-hero" />}
            headline={
                <Text variant="heading" tone="hero-foreground">
                    {t('home.emptyTitle')}
                </Text>
            }
        >
            <Text tone="hero-muted">{t('home.emptyBody', { name: providerName })}</Text>
        </Hero>
    );
}

interface IUpNextProps {
    query: UseQueryResult<TAppointment[]>;
    /** The next appointment, if there is one. */
    hero: ReactElement | undefined;
}

/** The top of Home: what comes next, and always either the way to book or the reason that there is none. */
export function UpNext({ query, hero }: IUpNextProps): ReactElement {
    const { t } = useTranslation();
    const { firstName } = useSessionWords();
    const { provider, bookingBlock } = useUser();
    const now = useNow();
    const coming = comingOf(query.data ?? [], now);
    usePrefetchBilling();

    if (query.data && !hero && provider && !bookingBlock) return <NothingBooked providerName={firstName(provider)} />;
    return (
        <>
            <QueryView query={query} isCompact skeleton={<Skeleton className="h-60 rounded-card" />}>
                {() => hero}
            </QueryView>
            {bookingBlock ? <BookingBlocked block={bookingBlock} /> : <BookButton variant="soft" />}
            {!bookingBlock && isAtCap(coming, now) && (
                <Hint isCentered>{t('booking.capHint', { limit: MAX_FUTURE_APPOINTMENTS })}</Hint>
            )}
            {coming.map((appointment) => (
                <EarlierTimeBanner key={appointment.id} appointment={appointment} />
            ))}
        </>
    );
}
