import { MAX_NOTE_LENGTH } from '@leeward/core/scheduling/policy';
import type { TAppointment } from '@leeward/core/scheduling/schemas';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeaveGuard } from '@/components/app';
import { useSessionWords } from '@/components/appointments';
import { DictationField } from '@/components/dictation';
import { FailureNote } from '@/components/feedback';
import { StarChoice } from '@/components/rating/Stars';
import { Avatar, Button, Card, Hint, Text } from '@/components/ui';
import { useRateSession } from '@/hooks/appointments/useOutcomes';
import { useFormat } from '@/hooks/useFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { capitalized } from '@/i18n/format';

export function RatingForm({ appointment }: { appointment: TAppointment }): ReactElement {
    const { t } = useTranslation();
    const day = capitalized(useFormat().longDay(appointment.startAt));
    const name = useSessionWords().firstName(appointment.provider);
    const isOffline = useIsOffline();
    const rating = useRateSession(appointment);
    const [stars, setStars] = useState(0);
    const [comment, setComment] = useState('');

    return (
        <>
            <Card className="gap-3 py-6">
                <View className="items-center gap-1">
                    <Avatar name={appointment.provider.displayName} tone="sun" size="lg" />
                    <Text variant="heading" className="mt-2 text-center">
                        {t('rating.question')}
                    </Text>
                    <Text variant="secondary" tone="muted" className="text-center">
                        {t('rating.session', { day, name })}
                    </Text>
                </View>
                <StarChoice label={t('rating.question')} value={stars} onChange={setStars} />
            </Card>
            <DictationField
                isOptional
                label={t('rating.comment', { name })}
                placeholder={t('rating.commentPlaceholder')}
                value={comment}
                onChangeText={setComment}
                maxLength={MAX_NOTE_LENGTH}
                editable={!rating.isPending}
            />
            <Hint icon={Eye}>{t('rating.whoSees', { name })}</Hint>
            <FailureNote error={rating.error} />
            <Button
                label={t('rating.send')}
                isBusy={rating.isPending}
                isDisabled={stars === 0 || isOffline}
                onPress={() => rating.mutate({ appointmentId: appointment.id, stars, comment })}
                className="mt-auto"
            />
            <LeaveGuard words={t('rating.leaving', { returnObjects: true })} isActive={comment.trim() !== ''} />
        </>
    );
}
