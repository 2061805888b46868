import {CENTRE, type Backend, type Member} from '../../server/test/support/cast';

/** For `open`: signed in as a member who chose this place on an earlier visit, so Nearby asks for no position. */
export function withCentre(server: Backend, {accessToken, refreshToken, user}: Member, place = {}) {
    const centre = {...CENTRE, source: 'manual', name: 'Lyon 1er', ...place};
    const localStorage = [
        {name: 'session', value: JSON.stringify({accessToken, refreshToken, user})},
        {name: `${user.id}/centre`, value: JSON.stringify({state: {centre}, version: 0})},
    ];
    return {storageState: {cookies: [], origins: [{origin: server.url, localStorage}]}};
}
