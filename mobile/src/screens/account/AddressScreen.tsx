import type { TAddress, TAddressKind } from '@leeward/core/auth/schemas';
import { spellAddress } from '@leeward/core/auth/typedAddress';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/app';
import { Button, ListRow, RowGroup, Text } from '@/components/ui';
import { useChangeAddress, useRemoveAddress, useRequestAddressCode } from '@/hooks/account/useAddresses';
import { useUser } from '@/hooks/useUser';
import type { TScreenProps } from '@/navigation/types';
import { AddressForm } from '@/screens/auth/AddressForm';
import { CodeForm } from '@/screens/auth/CodeForm';
import { toast } from '@/stores/toastStore';

import { ConfirmDialog } from './ConfirmDialog';

function PresentAddress({ kind, onRemoved }: { kind: TAddressKind; onRemoved: () => void }): ReactElement | null {
    const { t } = useTranslation();
    const user = useUser();
    const remove = useRemoveAddress(onRemoved);
    const [isRemoving, setIsRemoving] = useState(false);
    const address = spellAddress({ [kind]: user[kind] });
    if (!address) return null;

    const removeButton = (
        <Button label={t('addresses.remove')} variant="danger-soft" size="sm" onPress={() => setIsRemoving(true)} />
    );
    return (
        <>
            <RowGroup>
                <ListRow
                    title={t('addresses.present')}
                    subtitle={address}
                    aside={!!user.email && !!user.phone && removeButton}
                />
            </RowGroup>
            {isRemoving && (
                <ConfirmDialog
                    icon={Trash}
                    title={t(`addresses.${kind}.removeTitle`)}
                    body={t(`addresses.${kind}.removeBody`)}
                    confirmLabel={t('addresses.remove')}
                    isDanger
                    change={remove}
                    variables={kind}
                    onClose={() => setIsRemoving(false)}
                />
            )}
        </>
    );
}

/** Adds, changes or removes the e-mail or the phone that signs the account in. */
export function AddressScreen({ route, navigation }: TScreenProps<'SignInAddress'>): ReactElement {
    const { t } = useTranslation();
    // A link can hold anything.
    const kind = route.params.kind === 'phone' ? 'phone' : 'email';
    const [unconfirmed, setUnconfirmed] = useState<TAddress | null>(null);

    const leaveSaying = (outcome: 'saved' | 'removed') => () => {
        toast.success(t(`addresses.${kind}.${outcome}`));
        navigation.popTo('Profile');
    };
    const request = useRequestAddressCode();
    const change = useChangeAddress(leaveSaying('saved'));

    return (
        <AppScreen title={t(`addresses.${kind}.title`)}>
            {unconfirmed ? (
                <CodeForm
                    address={unconfirmed}
                    request={request}
                    confirm={change}
                    onChangeAddress={() => setUnconfirmed(null)}
                />
            ) : (
                <>
                    <Text tone="muted" className="px-1">
                        {t(`addresses.${kind}.purpose`)}
                    </Text>
                    <PresentAddress kind={kind} onRemoved={leaveSaying('removed')} />
                    <AddressForm
                        label={t(`addresses.${kind}.new`)}
                        kind={kind}
                        request={request}
                        onSent={setUnconfirmed}
                    />
                </>
            )}
        </AppScreen>
    );
}
