import {Authenticator} from '../accounts/authenticator';
import {systemClock} from '../clock';
import type {Context, Surroundings} from '../context';
import {Database} from '../database/database';
import {NearbyIndex} from '../nearby/nearbyIndex';
import {Geocoder} from '../places/geocoder';
import type {Settings} from '../settings';
import {allTables} from './tables';

/** Everything that routes share, built once from the settings. */
export interface ServerContext extends Context {
    authenticator: Authenticator;
    nearby: NearbyIndex;
    geocoder: Geocoder;
}

export async function openContext(settings: Settings, overrides: Partial<Surroundings> = {}): Promise<ServerContext> {
    const {clock = systemClock, print = console.log} = overrides;
    const database = await Database.open(settings.database, allTables, clock);
    return {
        settings,
        clock,
        print,
        database,
        authenticator: new Authenticator(database, clock),
        nearby: new NearbyIndex(database, clock),
        geocoder: await Geocoder.open(database),
    };
}
