import { missingSides } from '@leeward/core/intake/progress';
import { CARD_SIDES, type TInsuranceCard } from '@leeward/core/intake/schemas';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoStatus } from '@/components/photos';
import { Button, Card, Hint, Text } from '@/components/ui';
import { useCardPhoto } from '@/hooks/intake/useIntake';

import { CardSide } from './CardSide';

export function InsuranceCard({ card }: { card: TInsuranceCard }): ReactElement {
    const { t } = useTranslation();
    const photos = { front: useCardPhoto('front'), back: useCardPhoto('back') };
    const nextSide = missingSides(card).find((side) => !photos[side].isBusy);

    return (
        <>
            <Card className="gap-3">
                <View>
                    <Text variant="subheading" isHeading>
                        {t('intake.card.title')}
                    </Text>
                    <Text variant="secondary" tone="muted">
                        {t('intake.card.advice')}
                    </Text>
                </View>
                <View className="flex-row gap-3">
                    {CARD_SIDES.map((side) => (
                        <CardSide key={side} side={side} url={card[`${side}ImageUrl`]} photo={photos[side]} />
                    ))}
                </View>
                {CARD_SIDES.map((side) => (
                    <PhotoStatus key={side} photo={photos[side]} />
                ))}
                {nextSide && (
                    <Button
                        variant="outline"
                        icon={ImageIcon}
                        label={t('intake.card.library')}
                        onPress={() => photos[nextSide].pick('library')}
                    />
                )}
            </Card>
            <Hint icon={Lock}>{t('intake.card.private')}</Hint>
        </>
    );
}
