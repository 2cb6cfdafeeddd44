import type { TAppointmentStatus } from '@leeward/core/scheduling/schemas';
import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/ui';

import { STATUS_LOOKS } from './statusLooks';
import { useSessionWords } from './useSessionWords';

export const StatusChip = memo(function StatusChip({ status }: { status: TAppointmentStatus }): ReactElement {
    const { icon, tone } = STATUS_LOOKS[status];
    return <Chip label={useSessionWords().status(status)} icon={icon} tone={tone} />;
});
