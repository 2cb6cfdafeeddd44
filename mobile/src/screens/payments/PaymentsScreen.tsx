import type { TBilling, TPayment } from '@leeward/core/payments/schemas';
import { APPOINTMENT_TYPES } from '@leeward/core/scheduling/policy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { useSessionWords } from '@/components/appointments';
import { EmptyState, QueryView } from '@/components/feedback';
import { CardOnFile } from '@/components/payments';
import { Button, RowGroup, SectionLabel, ValueRow } from '@/components/ui';
import { useBilling, usePayments } from '@/hooks/payments/useBilling';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';

import { PaymentRow } from './PaymentRow';

function Billing({ billing }: { billing: TBilling }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { typeAndLength } = useSessionWords();

    return (
        <>
            <SectionLabel>{t('payments.method')}</SectionLabel>
            <CardOnFile />
            <SectionLabel>{t(`payments.prices.${billing.paymentMode}`)}</SectionLabel>
            <RowGroup>
                {APPOINTMENT_TYPES.map((type) => (
                    <ValueRow key={type} label={typeAndLength(type)} value={format.exactMoney(billing.prices[type])} />
                ))}
            </RowGroup>
        </>
    );
}

function ByMonth({ payments }: { payments: TPayment[] }): ReactElement[] {
    const format = useFormat();
    const months = payments.map(({ createdAt }) => format.monthTitle(createdAt));
    return [...new Set(months)].map((month) => (
        <Fragment key={month}>
            <SectionLabel>{month}</SectionLabel>
            <RowGroup>
                {payments.map(
                    (payment, index) => months[index] === month && <PaymentRow key={payment.id} payment={payment} />,
                )}
            </RowGroup>
        </Fragment>
    ));
}

export function PaymentsScreen(): ReactElement {
    const { t } = useTranslation();
    const billing = useBilling();
    const payments = usePayments();
    const isOffline = useIsOffline();
    const refetch = (): Promise<unknown> => Promise.all([billing.refetch(), payments.refetch()]);

    return (
        <AppScreen title={t('payments.title')} onRefresh={refetch} offlineMessage={t('appointments.offline')}>
            <QueryView query={{ ...billing, refetch }}>{(data) => <Billing billing={data} />}</QueryView>
            {billing.data && (
                <QueryView
                    isCompact
                    query={payments}
                    isEmpty={(all) => all.length === 0}
                    empty={
                        <EmptyState
                            icon={ReceiptText}
                            title={t('payments.emptyTitle')}
                            body={t('payments.emptyBody')}
                        />
                    }
                >
                    {(all) => <ByMonth payments={all} />}
                </QueryView>
            )}
            {payments.hasNextPage && (
                <Button
                    variant="ghost"
                    label={t('payments.earlier')}
                    isBusy={payments.isFetchingNextPage}
                    isDisabled={isOffline}
                    onPress={() => void payments.fetchNextPage()}
                />
            )}
        </AppScreen>
    );
}
