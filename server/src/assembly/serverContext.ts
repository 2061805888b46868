import {Authenticator} from '../accounts/authenticator';
import {systemClock} from '../clock';
import type {Context, Surroundings} from '../context';
import {Database} from '../database/database';
import {readOpeningCounts} from '../discovery/reading';
import {readListings, readRestaurantKeys} from '../nearby/reading';
import {Geocoder} from '../places/geocoder';
import {SearchIndex, type IndexSource} from '../searchIndex/searchIndex';
import type {Settings} from '../settings';
import {noPeers} from '../workers/peers';
import {allTables} from './tables';

/** Everything that routes share, built once from the settings. */
export interface ServerContext extends Context {
    authenticator: Authenticator;
    searchIndex: SearchIndex;
    geocoder: Geocoder;
}

export const indexSource: IndexSource = {readKeys: readRestaurantKeys, readListings, readOpenings: readOpeningCounts};

export async function openContext(settings: Settings, overrides: Partial<Surroundings> = {}): Promise<ServerContext> {
    const {clock = systemClock, print = console.log, peers = noPeers()} = overrides;
    const database = await Database.open(settings.database, allTables, clock, {afterChanges: peers.catchUpOthers});
    return {
        settings,
        clock,
        print,
        peers,
        database,
        authenticator: new Authenticator(database, clock),
        searchIndex: new SearchIndex(database, clock, indexSource),
        geocoder: await Geocoder.open(database),
    };
}
