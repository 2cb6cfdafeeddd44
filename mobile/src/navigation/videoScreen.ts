import { VideoScreen } from '@/screens/video/VideoScreen';

import type { IScreenSet } from './screenSet';

/** The same for both roles. A swipe at the edge must not end a call. */
export const videoScreen: IScreenSet['stack']['Video'] = {
    component: VideoScreen,
    path: 'appointments/:id/video',
    title: 'video.title',
    options: { gestureEnabled: false },
};
