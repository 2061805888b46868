import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {usePasskeySignIn, usePasskeySupport} from '../../queries/passkeys';

export function PasskeyButton(): ReactNode {
    const {t} = useTranslation();
    const signIn = usePasskeySignIn();
    return (
        usePasskeySupport().usable && (
            <Button
                variant="plain"
                icon="key"
                label={t('profile.passkeys.signIn')}
                busy={signIn.isPending}
                onPress={() => signIn.mutate()}
            />
        )
    );
}
