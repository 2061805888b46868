import {useServerConfig} from '../../queries/serverConfig';

/** Where this server's sign-in codes are found. */
export function useCodeSource(): 'mail' | 'terminal' | 'standIn' {
    const config = useServerConfig();
    if (config?.mode === 'stand-in') {
        return 'standIn';
    }
    return config?.codesInTerminal ? 'terminal' : 'mail';
}
