import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, COLUMN, IconButton, Text, useRoom } from '@/components/ui';

import { Brand } from './Brand';
import { GetHelpButton } from './GetHelpButton';
import { HeaderExtrasContext } from './ShellProvider';
import { SPREAD, useIsBesideRail } from './rail';

interface IHeaderProps {
    /** Without a title, the header shows the brand and the account button. */
    title?: string;
    onBack?: () => void;
    onClose?: () => void;
    right?: ReactNode;
    isOnHero?: boolean;
}

export function Header({ title, onBack, onClose, right, isOnHero }: IHeaderProps): ReactElement {
    const { t } = useTranslation();
    const { accountButton, hasHelp = true } = use(HeaderExtrasContext);
    const isBesideRail = useIsBesideRail();
    const { isCramped, isWide } = useRoom();
    const isBrand = title === undefined;

    return (
        <View
            className={cn(
                COLUMN,
                'min-h-13 flex-row items-center gap-1 px-4',
                isBesideRail && [SPREAD, 'mt-3'],
                isWide &&
                    !isBesideRail && ['min-h-16 max-w-full px-6', !isOnHero && 'border-b border-separator bg-surface'],
            )}
        >
            {onBack && (
                <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} className="-mr-1 -ml-3" />
            )}
            {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} className="-mr-1 -ml-3" />}
            <View className="flex-1 py-0.5">
                {isBrand ? (
                    !isBesideRail && <Brand isOnHero={isOnHero} />
                ) : (
                    <Text
                        isHeading
                        aria-level={1}
                        variant={isCramped ? 'body' : 'subheading'}
                        weight="semibold"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.4}
                    >
                        {title}
                    </Text>
                )}
            </View>
            {hasHelp && <GetHelpButton />}
            {right}
            {isBrand && accountButton}
        </View>
    );
}
