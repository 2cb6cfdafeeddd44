import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Hint, IconTile, ListRow, Note, Panel, Sheet, Text, useAnnouncement, useRoom } from '@/components/ui';
import { closeCrisisSheet, useCrisisStore } from '@/stores/crisisStore';

import { useDialler } from './useDialler';

const CRISIS_NUMBERS = { lifeline: '988', textLine: '741741', emergency: '911' };

export function CrisisSheet(): ReactElement {
    const { t } = useTranslation();
    const { isOpen, notice } = useCrisisStore();
    const { call, text } = useDialler();
    const { lifeline, textLine, emergency } = CRISIS_NUMBERS;
    const { hasLargeText } = useRoom();
    useAnnouncement(isOpen ? notice : undefined);

    const reassurance = (
        <>
            <Text tone="muted" className="-mt-1 px-1">
                {t('crisis.body')}
            </Text>
            {!!notice && (
                <View role="status">
                    <Note>{notice}</Note>
                </View>
            )}
        </>
    );

    return (
        <Sheet isOpen={isOpen} onClose={closeCrisisSheet} title={t('crisis.title')}>
            {/* In large text, these words would push the call button out of sight. */}
            {!hasLargeText && reassurance}
            <Panel className="pt-1.5">
                <ListRow
                    leading={<IconTile icon={LifeBuoy} tone="sun" />}
                    title={t('crisis.lifeline')}
                    subtitle={t('crisis.lifelineHint')}
                />
                <View className="flex-row flex-wrap gap-2">
                    <Button
                        label={t('crisis.call', { number: lifeline })}
                        icon={Phone}
                        onPress={() => call(lifeline)}
                        className="grow"
                    />
                    <Button
                        label={t('crisis.textLifeline')}
                        icon={MessageCircle}
                        onPress={() => text(lifeline, t('crisis.lifelineKeyword'))}
                        className="grow"
                    />
                </View>
            </Panel>
            {hasLargeText && reassurance}
            <Panel className="pt-1.5">
                <ListRow
                    leading={<IconTile icon={MessageSquareText} tone="sun" />}
                    title={t('crisis.textLine')}
                    subtitle={t('crisis.textLineHint')}
                />
                <Button
                    label={t('crisis.textLineAction')}
                    variant="outline"
                    onPress={() => text(textLine, t('crisis.textLineKeyword'))}
                />
            </Panel>
            <Panel tone="danger" className="flex-row flex-wrap items-center justify-between gap-2 py-3">
                <Text weight="semibold">{t('crisis.danger')}</Text>
                <Button
                    label={t('crisis.call', { number: emergency })}
                    icon={Phone}
                    variant="danger"
                    onPress={() => call(emergency)}
                />
            </Panel>
            <Hint isCentered>{t('crisis.notForEmergencies')}</Hint>
        </Sheet>
    );
}
