import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hint } from './Hint';
import { useAnnouncement } from './useAnnouncement';

/** Spoken, because the focus stays in the search field. */
export function NoMatches({ className }: { className?: string }): ReactElement {
    const { t } = useTranslation();
    const words = t('common.noMatches');
    useAnnouncement(words);

    return (
        <View role="alert" className={className}>
            <Hint isCentered>{words}</Hint>
        </View>
    );
}
