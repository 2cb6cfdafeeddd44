import type { TUpload } from '@leeward/core/uploads/schemas';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { discardPhoto } from '@/native/photoFiles';
import { askToUse, choosePhoto, shrinkPhoto, type TPhotoSource } from '@/native/photos';
import { uploadPhoto } from '@/services/uploadService';

interface IPhotoState {
    status: 'idle' | 'preparing' | 'uploading' | 'failed' | 'denied';
    /** The photo, while it is being sent or can be sent again. */
    previewUri?: string;
    /** From 0 to 1. */
    progress?: number;
    message?: string;
}

export interface IPhotoUpload {
    state: IPhotoState;
    isBusy: boolean;
    pick: (source: TPhotoSource) => void;
    retry: () => void;
    dismiss: () => void;
}

interface IPhotoUploadOptions {
    /** A returned promise counts as part of the sending: if it rejects, Retry runs it again on the same upload. */
    onUploaded: (upload: TUpload) => unknown;
}

const IDLE: IPhotoState = { status: 'idle' };

/** One photo at a time, from the camera or the library to the server. */
export function usePhotoUpload({ onUploaded }: IPhotoUploadOptions): IPhotoUpload {
    const { t } = useTranslation();
    const [state, setState] = useState(IDLE);
    const { status, previewUri } = state;
    const isBusy = status === 'preparing' || status === 'uploading';

    const heldFile = useRef<string>(undefined);
    const dropFile = useCallback(() => {
        if (heldFile.current) discardPhoto(heldFile.current);
        heldFile.current = undefined;
    }, []);
    useEffect(() => dropFile, [dropFile]);

    const dropFileFor = (next: IPhotoState): void => {
        dropFile();
        setState(next);
    };

    const sending = useApiMutation({
        async mutationFn(uri: string, options) {
            const onProgress = (progress: number): void => setState((current) => ({ ...current, progress }));
            await onUploaded(await uploadPhoto(uri, { ...options, onProgress }));
        },
        onSuccess: () => dropFileFor(IDLE),
        onError({ message, isDefinite }, uri) {
            // A photo that was refused would only be refused again.
            if (isDefinite) dropFileFor({ status: 'failed', message });
            else setState({ status: 'failed', message, previewUri: uri });
        },
    });

    const send = (uri: string): void => {
        heldFile.current = uri;
        setState({ status: 'uploading', previewUri: uri, progress: 0 });
        sending.mutate(uri);
    };

    const pickAndSend = async (source: TPhotoSource): Promise<void> => {
        if (!(await askToUse(source))) {
            dropFileFor({ status: 'denied' });
            return;
        }
        const original = await choosePhoto(source);
        if (!original) return;
        dropFileFor({ status: 'preparing' });
        await shrinkPhoto(original).then(send, () => setState({ status: 'failed', message: t('photos.unreadable') }));
    };

    return {
        state,
        isBusy,
        pick(source) {
            if (isBusy) return;
            pickAndSend(source).catch(() =>
                dropFileFor({ status: 'failed', message: t(`photos.cannotOpen.${source}`) }),
            );
        },
        retry() {
            if (status === 'failed' && previewUri) send(previewUri);
        },
        dismiss() {
            if (!isBusy) dropFileFor(IDLE);
        },
    };
}
