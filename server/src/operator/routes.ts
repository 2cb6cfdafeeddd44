import { type operatorRoutes } from '@leeward/core/operator/routes';

import { type IFeature } from '@/platform/feature';

import { assign, discharge, reassign } from './clients/assignment';
import { answerWithFile } from './clients/clientFile';
import { listClients } from './clients/entries';
import { setCopay } from './clients/setCopay';
import { getClinicSetup, saveClinicSetup } from './clinicSetup';
import { exportAuditLog } from './exports/exportAuditLog';
import { exportLedger } from './exports/exportLedger';
import { lookUpPerson } from './lookUpPerson';
import { clinicNewsJob } from './notices';
import { addProvider } from './providers/addProvider';
import { changeProvider } from './providers/changeProvider';
import { listProviders } from './providers/entries';
import { retireProvider } from './providers/retireProvider';
import { refusals } from './text';

export const operator: IFeature<typeof operatorRoutes> = {
    handlers: {
        getClinicSetup,
        saveClinicSetup,
        lookUpPerson,
        listProviders,
        addProvider,
        changeProvider,
        retireProvider: (call) => call.transaction((tx) => retireProvider(tx, call.params.id)),
        listClientsAsOperator: listClients,
        getClientFile: answerWithFile,
        assignClient: (call) => answerWithFile(call, (tx, id) => assign(tx, id, call.body.providerId)),
        reassignClient: (call) => answerWithFile(call, (tx, id) => reassign(tx, id, call.body)),
        dischargeClient: (call) => answerWithFile(call, (tx, id) => discharge(tx, id, call.body.shownAppointmentIds)),
        setCopay: (call) => answerWithFile(call, (tx, id) => setCopay(tx, id, call.body.copayCents)),
        exportLedger,
        exportAuditLog,
    },
    refusals,
    jobs: [clinicNewsJob],
};
