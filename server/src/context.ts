import {Authenticator} from './accounts/authenticator';
import {systemClock, type Clock} from './clock';
import {Database} from './database/database';
import {NearbyIndex} from './nearby/nearbyIndex';
import {Geocoder} from './places/geocoder';
import type {Settings} from './settings';

/** What tests replace. */
export interface Surroundings {
    clock: Clock;
    /** Writes a line for the operator. */
    print: (line: string) => void;
}

/** Everything that routes share, built once from the settings. */
export interface Context extends Surroundings {
    settings: Settings;
    database: Database;
    authenticator: Authenticator;
    nearby: NearbyIndex;
    geocoder: Geocoder;
}

export async function openContext(settings: Settings, overrides: Partial<Surroundings> = {}): Promise<Context> {
    const {clock = systemClock, print = console.log} = overrides;
    const database = await Database.open(settings.database, clock);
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
