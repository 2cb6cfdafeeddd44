import { INTAKE_STEPS } from '@leeward/core/intake/schemas';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppScreen } from '@/components/app';
import { ScreenTitle } from '@/components/shell';
import { Button, Hint, Note, StepProgress, useAnnouncement } from '@/components/ui';
import type { IWizard } from '@/hooks/intake/useWizard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useBackButton } from '@/native/useBackButton';

interface IWizardFrameProps {
    wizard: IWizard;
    children: ReactNode;
    onNext?: () => void;
    isBlocked?: boolean;
    isSaving?: boolean;
    failure?: string;
}

export function WizardFrame({
    wizard,
    children,
    onNext,
    isBlocked = false,
    isSaving,
    failure,
}: IWizardFrameProps): ReactElement {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { index, step, goBack } = wizard;
    const following = INTAKE_STEPS[index + 1];
    const position = t('intake.position', { step: index + 1, total: INTAKE_STEPS.length });
    const title = t(`intake.${step}.title`);
    useAnnouncement(`${position}. ${title}`);
    useBackButton(goBack);

    const footer = (
        <>
            {!!failure && <Note tone="danger">{failure}</Note>}
            <View className="flex-row gap-3">
                {goBack && (
                    <Button
                        variant="outline"
                        label={t('common.back')}
                        isDisabled={isSaving}
                        onPress={goBack}
                        className="flex-1"
                    />
                )}
                <Button
                    label={t(following ? 'common.next' : 'intake.finish')}
                    isDisabled={isBlocked || isOffline || !onNext}
                    isBusy={isSaving}
                    onPress={() => onNext?.()}
                    className="flex-1"
                />
            </View>
        </>
    );

    return (
        <AppScreen footer={footer} offlineMessage={t('intake.offline')} className="gap-4">
            <StepProgress
                step={index + 1}
                total={INTAKE_STEPS.length}
                label={position}
                detail={
                    following ? t('intake.following', { name: t(`intake.${following}.name`) }) : t('intake.lastStep')
                }
            />
            <ScreenTitle title={title} subtitle={t(`intake.${step}.purpose`)} />
            {children}
            {!failure && (
                <Hint icon={Check} isCentered className="mt-auto -mb-2">
                    {t('intake.savedAsYouGo')}
                </Hint>
            )}
        </AppScreen>
    );
}
