import type {ServerConfig} from '@dailymenu/core/api/accounts';
import {useQuery} from '@tanstack/react-query';
import {api} from '../services/api';
import {PERSISTED, queryClient} from '../services/queryClient';
import {SERVER_URL} from '../services/serverUrl';

const KEY = ['serverConfig'];

/** Undefined until the server has answered once. */
export function useServerConfig(): ServerConfig | undefined {
    return useQuery({
        queryKey: KEY,
        queryFn: ({signal}) => api('GET /auth/config', {signal}),
        staleTime: 10 * 60_000,
        ...PERSISTED,
    }).data;
}

/** Where links live, which is not always the address that this device calls. */
export function publicUrl(): string {
    return queryClient.getQueryData<ServerConfig>(KEY)?.publicUrl ?? SERVER_URL;
}
