import { zodResolver } from '@hookform/resolvers/zod';
import { displayName } from '@leeward/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormField, Sheet } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { useUser } from '@/hooks/useUser';

const nameSchema = z.object({ displayName });

export function NameSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const user = useUser();
    const update = useUpdateProfile();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(nameSchema),
        values: { displayName: user.displayName },
    });
    const submit = handleSubmit((name) => update.mutate(name, { onSuccess: onClose }));

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.yourName')}>
            <FormField
                control={control}
                name="displayName"
                label={t('profile.name')}
                hint={t('profile.nameHint')}
                error={update.error?.message}
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="done"
                onChangeText={update.reset}
                onSubmitEditing={() => void submit()}
            />
            <Button label={t('common.save')} isBusy={update.isPending} onPress={() => void submit()} />
        </Sheet>
    );
}
