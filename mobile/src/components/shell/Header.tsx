import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cn, COLUMN, IconButton, Text } from '@/components/ui';

import { GetHelpButton } from './GetHelpButton';
import { Logo } from './Logo';
import { HeaderExtrasContext } from './ShellProvider';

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
    const isBrand = title === undefined;

    return (
        <View className={cn(COLUMN, 'min-h-13 flex-row items-center gap-1 px-4')}>
            {onBack && (
                <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} className="-mr-1 -ml-3" />
            )}
            {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} className="-mr-1 -ml-3" />}
            {isBrand && <Logo size={28} className="mr-1" />}
            <Text
                {...(title && { isHeading: true, 'aria-level': 1 })}
                variant="subheading"
                weight={isBrand ? 'bold' : 'semibold'}
                tone={isOnHero ? 'hero-foreground' : 'foreground'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                className="flex-1"
            >
                {title ?? t('common.appName')}
            </Text>
            {hasHelp && <GetHelpButton />}
            {right}
            {isBrand && accountButton}
        </View>
    );
}
