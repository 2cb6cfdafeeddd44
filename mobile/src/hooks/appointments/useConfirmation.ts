import type { TAppointment, TSlots } from '@leeward/core/scheduling/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ApiError, IApiMutation } from '@/hooks/useApiMutation';
import { toast } from '@/stores/toastStore';

/** What the owner of a picked time tells the sheet that confirms it. */
export interface IPickProps {
    startAt: string;
    isOpen: boolean;
    onClose: () => void;
    onDone: (appointment: TAppointment) => void;
}

export interface IConfirmation {
    isPending: boolean;
    isConfirming: boolean;
    /** The picked time is no longer free. */
    isGone: boolean;
    isDismissable: boolean;
    error: ApiError | null;
    confirm: () => void;
    clearError: () => void;
    close: () => void;
}

interface IRequest<TVariables> {
    change: IApiMutation<TVariables, TAppointment>;
    variables: TVariables;
    slots: UseQueryResult<TSlots>;
    /** The appointment, once a fetch shows it at the picked time. That settles a request whose reply was lost. */
    landed: TAppointment | undefined;
    doneMessage: string;
}

/** Sees a booking or a move through, from the tap to the one moment at which it is known to have happened. */
export function useConfirmation<TVariables>(
    { startAt, onClose, onDone }: IPickProps,
    { change, variables, slots, landed, doneMessage }: IRequest<TVariables>,
): IConfirmation {
    const { isPending, isConfirming, error } = change;
    const isAwaited = useRef(false);

    const close = (): void => {
        isAwaited.current = false;
        change.reset();
        onClose();
    };
    const finish = (appointment: TAppointment): void => {
        if (!isAwaited.current) return;
        close();
        toast.success(doneMessage);
        onDone(appointment);
    };

    const onLanded = useEffectEvent(finish);
    useEffect(() => {
        if (landed) onLanded(landed);
    }, [landed]);

    // The user's own request takes the time off the list too, until it has failed and the list is fetched again.
    const mayBeOwnClaim = isPending || (error !== null && (!error.isDefinite || slots.isFetching));
    const isRefused = error?.code.startsWith('slot_') ?? false;

    return {
        isPending,
        isConfirming,
        isGone: isRefused || (slots.data?.slots.includes(startAt) === false && !mayBeOwnClaim),
        // A slow gateway must not keep anyone from the rest of the app, least of all from Get help now.
        isDismissable: !isPending || isConfirming,
        error,
        confirm() {
            isAwaited.current = true;
            change.mutate(variables, { onSuccess: finish });
        },
        clearError: change.reset,
        close,
    };
}
