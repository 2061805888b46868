import type {Page} from '@dailymenu/core/api/fields';
import type {Passkey} from '@dailymenu/core/api/passkeys';
import {useMutation, useQuery, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../services/api';
import {translator} from '../services/language';
import {authenticator} from '../services/passkeys/authenticator';
import type {Setback} from '../services/passkeys/types';
import {queryClient} from '../services/queryClient';
import {showToast} from '../services/toast';
import {finishSignIn} from './account';
import {useServerConfig} from './serverConfig';

const queryKey = ['passkeys'];
const reload = (): Promise<void> => queryClient.invalidateQueries({queryKey});

function explain(setback: Setback | 'unused'): void {
    if (setback !== 'cancelled') {
        showToast(translator.t(`profile.passkeys.problems.${setback}`));
    }
}

/** Whether passkeys work here, or else why not. Neither, until the server has said where it lives. */
export function usePasskeySupport(): {usable: boolean; obstacle?: string} {
    const {t} = useTranslation();
    const site = useServerConfig()?.publicUrl;
    if (!site) {
        return {usable: false};
    }
    const obstacle = authenticator.obstacle(site);
    const url = site.replace('127.0.0.1', 'localhost');
    return {usable: !obstacle, obstacle: obstacle && t(`profile.passkeys.problems.${obstacle}`, {url})};
}

export function usePasskeys(): UseQueryResult<Page<Passkey>> {
    return useQuery({queryKey, queryFn: ({signal}) => api('GET /me/passkeys', {signal})});
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
    return useMutation({
        async mutationFn() {
            const body = await authenticator.create(await api('POST /me/passkeys/options'));
            if (typeof body === 'string') {
                return explain(body);
            }
            await api('POST /me/passkeys', {body});
            showToast(translator.t('profile.passkeys.added'));
            await reload();
        },
    });
}

export function useRemovePasskey(): UseMutationResult<unknown, Error, string> {
    return useMutation({mutationFn: id => api('DELETE /me/passkeys/:id', {params: {id}}), onSettled: reload});
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
    return useMutation({
        async mutationFn() {
            const body = await authenticator.get(await api('POST /auth/passkey/options'));
            if (typeof body === 'string') {
                // A browser, and iOS, report having no passkey as a cancellation.
                return explain(body === 'cancelled' ? 'unused' : body);
            }
            await finishSignIn(await api('POST /auth/passkey/verify', {body}));
        },
    });
}
