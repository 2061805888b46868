import {parisDate} from '@dailymenu/core/parisTime';
import type {FastifyInstance} from 'fastify';
import type {Context} from '../../context';
import {repeat} from '../../http/repeat';
import {notificationScript} from './notificationScript';
import {renewSample} from './renew';

const CHECK_MS = 1000;

export async function keepSampleAlive(app: FastifyInstance, {settings, database, clock}: Context): Promise<void> {
    if (settings.mode === 'live' || !app.isFirstWorker) {
        return;
    }
    let renewedOn = '';
    const renewDaily = async (): Promise<void> => {
        const today = parisDate(clock());
        if (today !== renewedOn) {
            await database.write(renewSample);
            renewedOn = today;
        }
    };
    await renewDaily();
    repeat(app, 'renew the sample', CHECK_MS, renewDaily);
    if (settings.mode === 'stand-in') {
        repeat(app, 'play the scripted notifications', CHECK_MS, notificationScript(database));
    }
}
