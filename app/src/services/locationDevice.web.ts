import {FIX_OPTIONS, toFix, type LocationDevice, type LocationProblem} from './locationTypes';

const permission = (): Promise<PermissionStatus> => navigator.permissions.query({name: 'geolocation'});

async function problemOf(error: GeolocationPositionError): Promise<LocationProblem> {
    if (error.code === error.PERMISSION_DENIED) {
        // A question that was closed without an answer can be put again.
        return (await permission()).state === 'denied' ? 'blocked' : 'denied';
    }
    return error.code === error.POSITION_UNAVAILABLE ? 'off' : 'noFix';
}

export const locationDevice: LocationDevice = {
    async read(asked, onAllowed) {
        if (!window.isSecureContext) {
            return {problem: 'insecure'};
        }
        const status = await permission();
        if (asked && status.state === 'prompt') {
            status.addEventListener('change', onAllowed, {once: true});
        } else {
            onAllowed();
        }
        return new Promise(resolve =>
            navigator.geolocation.getCurrentPosition(
                ({coords}) => resolve({fix: toFix(coords)}),
                async error => resolve({problem: await problemOf(error)}),
                {...FIX_OPTIONS, enableHighAccuracy: true},
            ),
        );
    },
};
