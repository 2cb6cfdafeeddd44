import type { TAppointment } from '@leeward/core/scheduling/schemas';

import type { IRoom } from '@/hooks/video/useVideoRoom';

export interface ISceneProps {
    appointment: TAppointment;
    room: IRoom;
}
