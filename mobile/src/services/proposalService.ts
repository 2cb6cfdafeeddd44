import type { TAppointment, TProposal, TSlots } from '@leeward/core/scheduling/schemas';

import type { TQuery, TResult } from '@/services/apiTypes';
import { callApi, type ICallOptions } from '@/services/http/callApi';

export interface INewProposal {
    appointmentId: string;
    proposedStartAt: string;
}

export interface IAnswerRequest {
    id: string;
    answer: 'accept' | 'decline';
    clientNote: string;
}

export function fetchProposalTimes(
    id: string,
    query: TQuery<'listProposalTimes'>,
    options: ICallOptions,
): Promise<TSlots> {
    return callApi('listProposalTimes', { params: { id }, query }, options);
}

export function fetchProposalAnswers(options: ICallOptions): Promise<TResult<'listProposalAnswers'>> {
    return callApi('listProposalAnswers', {}, options);
}

export function proposeTime({ appointmentId: id, ...body }: INewProposal, options: ICallOptions): Promise<TProposal> {
    return callApi('proposeTime', { params: { id }, body }, options);
}

export function withdrawProposal(id: string, options: ICallOptions): Promise<TAppointment> {
    return callApi('withdrawProposal', { params: { id } }, options);
}

export function answerProposal({ id, answer, ...body }: IAnswerRequest, options: ICallOptions): Promise<TAppointment> {
    return callApi(`${answer}Proposal`, { params: { id }, body }, options);
}
