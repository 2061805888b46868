import {controls, provide} from './device';

/** `secret` is the session, and `signOuts` holds those that the server has yet to hear of. */
export const keychain = controls(() => ({secret: null as string | null, signOuts: null as string | null}));

const slot = ({service}) => (service.endsWith('session') ? 'secret' : 'signOuts');

provide('react-native-keychain', {
    ACCESSIBLE: {},
    getGenericPassword: async where => keychain[slot(where)] !== null && {password: keychain[slot(where)]},
    setGenericPassword: async (_user, secret, where) => void (keychain[slot(where)] = secret),
    resetGenericPassword: async where => void (keychain[slot(where)] = null),
});
