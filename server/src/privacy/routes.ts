import { type privacyRoutes } from '@leeward/core/privacy/routes';

import { type IFeature } from '@/platform/feature';

import { carryOutDeletion } from './deletion/carryOut';
import { listDeletionRequests } from './deletion/listRequests';
import { purgeSealedRecords } from './deletion/purge';
import { getDeletion, requestDeletion, withdrawDeletion } from './deletion/requests';
import { downloadMyData } from './download/downloadMyData';
import { refusals } from './text';

export const privacy: IFeature<typeof privacyRoutes> = {
    handlers: {
        downloadMyData,
        getDeletion,
        requestDeletion,
        withdrawDeletion,
        listDeletionRequests,
        carryOutDeletion,
    },
    refusals,
    tidy: purgeSealedRecords,
};
