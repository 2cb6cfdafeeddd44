import type { TConsent } from '@leeward/core/clinic/schemas';
import type { IStepValues, TFormStep, TOwnIntake } from '@leeward/core/intake/schemas';

import type { ICallOptions, TBody, TQuery } from './apiTypes';
import { callApi } from './http/callApi';

const SAVERS: { [TStep in TFormStep]: (body: IStepValues[TStep]) => Promise<TOwnIntake> } = {
    personal: (body) => callApi('savePersonalDetails', { body }),
    emergency: (body) => callApi('saveEmergencyContact', { body }),
    reasons: (body) => callApi('saveReasons', { body }),
    payment: (body) => callApi('savePaymentChoice', { body }),
    consent: (body) => callApi('saveAgreement', { body }),
};

export function fetchIntake(options: ICallOptions): Promise<TOwnIntake> {
    return callApi('getIntake', {}, options);
}

export function fetchConsent(query: TQuery<'getConsent'>, options: ICallOptions): Promise<TConsent> {
    return callApi('getConsent', { query }, options);
}

export function saveStep<TStep extends TFormStep>(step: TStep, values: IStepValues[TStep]): Promise<TOwnIntake> {
    return SAVERS[step](values);
}

export function saveCardSide(body: TBody<'saveCardSide'>): Promise<TOwnIntake> {
    return callApi('saveCardSide', { body });
}

export function submitIntake(): Promise<TOwnIntake> {
    return callApi('submitIntake', {});
}
