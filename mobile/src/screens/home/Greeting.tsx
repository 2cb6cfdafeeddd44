import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { partOfDay, useSessionWords } from '@/components/appointments';
import { ScreenTitle } from '@/components/shell';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { capitalized } from '@/i18n/format';

export function Greeting({ now }: { now: number }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const name = useSessionWords().firstName(useUser());
    const greeting = t(`home.greeting.${partOfDay(format.hourOf(now))}`);
    return (
        <ScreenTitle overline={capitalized(format.longDay(now))} title={[greeting, name].filter(Boolean).join(', ')} />
    );
}
