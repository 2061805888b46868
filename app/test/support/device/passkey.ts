import {controls, provide} from './device';

const cancel = (_request: any): Promise<any> => Promise.reject({error: 'UserCancelled'});

/** Replace `create` and `get` to play the authenticator. */
export const passkey = controls(() => ({isSupported: () => true, create: cancel, get: cancel}));

provide('react-native-passkey', {Passkey: passkey});
