import type {ServerConfig} from '@dailymenu/core/api/accounts';
import {useQuery} from '@tanstack/react-query';
import {api} from '../services/api';
import {PERSISTED} from '../services/queryClient';

/** Undefined until the server has answered once. */
export function useServerConfig(): ServerConfig | undefined {
    return useQuery({
        queryKey: ['serverConfig'],
        queryFn: ({signal}) => api('GET /auth/config', {signal}),
        staleTime: 10 * 60_000,
        ...PERSISTED,
    }).data;
}
