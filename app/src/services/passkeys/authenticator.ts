import {Passkey, type PasskeyCreateRequest, type PasskeyGetRequest} from 'react-native-passkey';
import {isIpAddress, type Authenticator, type Setback} from './types';

const SETBACKS: Record<string, Setback> = {
    UserCancelled: 'cancelled',
    CredentialAlreadyExists: 'duplicate',
    NoCredentials: 'absent',
};

const setbackOf = ({error}: {error: string}): Setback => SETBACKS[error] ?? 'failed';

export const authenticator: Authenticator = {
    obstacle(site) {
        if (!Passkey.isSupported()) {
            return 'unsupported';
        }
        // The system asks the site, over HTTPS, whether it vouches for the app.
        return site.startsWith('https:') && !isIpAddress(site) ? undefined : 'address';
    },
    create: options => Passkey.create(options as PasskeyCreateRequest).catch(setbackOf),
    get: options =>
        Passkey.get(options as PasskeyGetRequest).then(answer => ({rawId: answer.id, ...answer}), setbackOf),
};
