import type { IStepValues } from '@leeward/core/intake/schemas';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Checkbox, IconTile, Sheet, Text, useRoom, useValidationMessage } from '@/components/ui';

const ICONS = { telehealth: Video, privacy: ShieldCheck };

interface IConsentTextProps {
    control: Control<IStepValues['consent']>;
    name: keyof typeof ICONS;
    text: string;
}

/** One of the clinic's texts: its opening, a way to read it all, and the box that accepts it. */
export function ConsentText({ control, name, text }: IConsentTextProps): ReactElement {
    const { t } = useTranslation();
    const messageOf = useValidationMessage();
    const { isCramped } = useRoom();
    const [isReading, setIsReading] = useState(false);
    const { field, fieldState } = useController({ control, name });
    const title = t(`intake.consent.${name}.name`);

    return (
        <>
            <Card className="gap-2 pb-1.5">
                <View className="flex-row items-center gap-3">
                    {!isCramped && <IconTile icon={ICONS[name]} />}
                    <Text variant="subheading" isHeading className="flex-1">
                        {title}
                    </Text>
                    <Button
                        variant="soft"
                        size="sm"
                        label={t('intake.consent.read')}
                        accessibilityLabel={`${t('intake.consent.read')}: ${title}`}
                        onPress={() => setIsReading(true)}
                    />
                </View>
                <Text variant="secondary" tone="muted" numberOfLines={3}>
                    {text.replace(/\s+/g, ' ')}
                </Text>
                <Checkbox
                    label={t(`intake.consent.${name}.agree`)}
                    isChecked={field.value}
                    onChange={field.onChange}
                    error={messageOf(fieldState.error)}
                    className="mt-1 gap-0 border-t border-separator py-1"
                />
            </Card>
            <Sheet title={title} isOpen={isReading} onClose={() => setIsReading(false)}>
                <Text selectable>{text}</Text>
                <Button variant="soft" label={t('common.done')} onPress={() => setIsReading(false)} />
            </Sheet>
        </>
    );
}
