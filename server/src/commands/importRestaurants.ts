import {InvalidArgumentError, Option, type Command} from 'commander';
import {countApplied} from '../database/migrate';
import {withProgress} from '../inputFiles/progress';
import {unreadable} from '../inputFiles/textFile';
import {closestTownFinder} from '../places/closestTown';
import {locatedTowns} from '../places/towns';
import {readSettings, type CommandOptions} from '../settings';
import {parseMinutes, parsePriceBand} from '../workflows/importRestaurants/details';
import {placeByAddress} from '../workflows/importRestaurants/geocoding';
import {parseLunchHours, type LunchHours} from '../workflows/importRestaurants/lunchHours';
import {planImport} from '../workflows/importRestaurants/plan';
import {storePlan} from '../workflows/importRestaurants/storing';
import {parseEmail} from './powers';
import {databaseCommand, withDatabase} from './withDatabase';

interface ImportOptions extends CommandOptions {
    owner: string;
    lunchHours: LunchHours;
    lunchMinutes: number;
    priceBand: number;
    allRows?: boolean;
}

const NOTHING_PLACED =
    'no row has a position, or an address among those imported: run "dailymenu import addresses" first';

function checked<Value>(parse: (typed: string) => Value | undefined, advice: string): (typed: string) => Value {
    return typed => {
        const value = parse(typed);
        if (value === undefined) {
            throw new InvalidArgumentError(advice);
        }
        return value;
    };
}

async function importRestaurants(path: string, options: ImportOptions): Promise<void> {
    const {owner, lunchHours, lunchMinutes, priceBand, allRows = false} = options;
    const defaults = {lunchHours, avgLunchMinutes: lunchMinutes, priceBand};
    const towns = locatedTowns();
    const plan = await withProgress('Checking', onProgress =>
        planImport(path, {defaults, towns, listsAllRows: allRows}, onProgress),
    );
    const isAnyPlaced = (): boolean => plan.staging.placedCount > 0;
    // A new database would hold no address to place the rows by.
    if (!isAnyPlaced() && (await countApplied(readSettings(process.env, options).database)) === 0) {
        throw unreadable(path, NOTHING_PLACED);
    }
    await withDatabase(options, {whenAbsent: 'create'}, async database => {
        await withProgress('Placing addresses', onProgress => placeByAddress(database, plan, onProgress));
        if (!isAnyPlaced()) {
            throw unreadable(path, NOTHING_PLACED);
        }
        const destination = {database, ownerEmail: owner, closestTown: closestTownFinder(towns)};
        await withProgress('Adding', onProgress => storePlan(plan, destination, onProgress));
        console.log(plan.report.describe());
    });
}

export function addImportRestaurantsCommand(parent: Command): void {
    databaseCommand(parent, 'restaurants <file>')
        .description('add the restaurants of a CSV, GeoJSON or JSON file')
        .requiredOption('--owner <email>', 'the manager who holds them until they are claimed', parseEmail)
        .addOption(
            new Option('--lunch-hours <from-to>', 'for rows without lunch hours')
                .argParser(checked(parseLunchHours, 'Use a start and a later end, such as 12:00-14:00.'))
                .default({lunchOpen: '12:00', lunchClose: '14:00'}, '12:00-14:00'),
        )
        .option('--lunch-minutes <minutes>', 'for rows without a duration', checked(parseMinutes, 'Use 5 to 240.'), 45)
        .option('--price-band <1-4>', 'for rows without a price band', checked(parsePriceBand, 'Use 1 to 4.'), 2)
        .option('--all-rows', 'list every row in the report, not the first ten for each reason')
        .action(importRestaurants);
}
