import { MAX_SLOT_DAYS } from '@leeward/core/scheduling/policy';
import type { TAppointment, TProposal, TSlots } from '@leeward/core/scheduling/schemas';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type IApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { TQuery, TResult } from '@/services/apiTypes';
import {
    answerProposal,
    fetchProposalAnswers,
    fetchProposalTimes,
    type INewProposal,
    type IAnswerRequest,
    proposeTime,
    withdrawProposal,
} from '@/services/proposalService';

import { useKeepAppointment } from './useAppointments';

export type TProposalHours = NonNullable<TQuery<'listProposalTimes'>['hours']>;

const invalidates = ['appointments', 'slots'];

export function useProposalTimes(id: string, hours: TProposalHours): UseQueryResult<TSlots> {
    const date = useFormat().dateOf(useNow());
    return useQuery({
        queryKey: ['slots', 'proposal', id, hours, date],
        queryFn: ({ signal }) => fetchProposalTimes(id, { date, days: MAX_SLOT_DAYS, hours }, { signal }),
        // The picker stays on its day while the other hours load.
        placeholderData: keepPreviousData,
        meta: { isPersisted: false },
    });
}

export function useProposalAnswers(): UseQueryResult<TResult<'listProposalAnswers'>> {
    return useQuery({
        queryKey: ['appointments', 'answers'],
        queryFn: ({ signal }) => fetchProposalAnswers({ signal }),
    });
}

export function useProposeTime(): IApiMutation<INewProposal, TProposal> {
    return useApiMutation({ mutationFn: proposeTime, invalidates });
}

export function useWithdrawProposal(): IApiMutation<string, TAppointment> {
    return useApiMutation({ mutationFn: withdrawProposal, invalidates, onSuccess: useKeepAppointment() });
}

export function useAnswerProposal(): IApiMutation<IAnswerRequest, TAppointment> {
    return useApiMutation({ mutationFn: answerProposal, invalidates, onSuccess: useKeepAppointment() });
}
