import type { ReactElement } from 'react';

import { type IListRowProps, ListRow } from './ListRow';
import { SwitchMark } from './SwitchMark';

interface ISwitchRowProps extends Pick<IListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled' | 'className'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: ISwitchRowProps): ReactElement {
    return (
        <ListRow
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={<SwitchMark isOn={value} />}
            hasChevron={false}
            {...row}
        />
    );
}
