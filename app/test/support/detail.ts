import {linking, see, startApp, type Backend, type Member} from '.';
import {rememberCentre} from './centre';

/** Starts the app from a restaurant's link, and waits for the server's answer about it. */
export async function startOnDetail(server: Backend, member: Member, {id}, options = {}) {
    await rememberCentre(member);
    linking.initialUrl = `${server.url}/r/${id}`;
    await startApp(server, {as: member, ...options});
    linking.initialUrl = null;
    await see(/^(Today's menu|Restaurant unavailable)$/);
}

export function moveDeviceClock(toInstant: string) {
    const now = Date.now;
    const ahead = Date.parse(toInstant) - require('../../src/services/clock').serverNow().getTime();
    jest.spyOn(Date, 'now').mockImplementation(() => now() + ahead);
}
