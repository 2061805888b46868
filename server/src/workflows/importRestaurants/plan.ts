import type {Position} from '@dailymenu/core/distance';
import {unreadable, type OnProgress} from '../../inputFiles/textFile';
import {toCandidate, type Candidate} from './candidates';
import type {Defaults} from './details';
import {lunchDaysReader} from './lunchDays';
import {positionReader} from './position';
import {Report} from './report';
import {openSourceFile} from './sourceFile';
import {Staging} from './staging';

interface PlanOptions {
    defaults: Defaults;
    towns: Position[];
    listsAllRows: boolean;
}

export interface Plan {
    staging: Staging;
    report: Report;
}

export function planAt({staging, report}: Plan, candidate: Candidate, position: Position): void {
    if (!staging.addPlaced(candidate, position)) {
        report.skipped.add('repeats an earlier row (same id, or same name within 100 m)', candidate.line);
    }
}

/** Reads and checks a whole file, with no database: a fault on its last line must leave nothing behind. */
export async function planImport(
    path: string,
    {defaults, towns, listsAllRows}: PlanOptions,
    onProgress: OnProgress,
): Promise<Plan> {
    const {unit, batches} = await openSourceFile(path, onProgress);
    const [staging, report] = [new Staging(), new Report(unit, defaults, listsAllRows)];
    const readers = {readPosition: positionReader(towns), readLunchDays: await lunchDaysReader(), defaults};
    for await (const batch of batches) {
        for (const record of batch) {
            const candidate = toCandidate(record, readers);
            if (typeof candidate === 'string') {
                report.skipped.add(candidate, record.line);
            } else if (candidate.position) {
                planAt({staging, report}, candidate, candidate.position);
            } else {
                staging.addUnplaced(candidate);
            }
        }
    }
    if (staging.placedCount + staging.unplacedCount === 0) {
        const reasons = report.skipped.describe().map(line => line.trim());
        throw unreadable(path, reasons.length > 0 ? `no row is usable: ${reasons.join('; ')}` : 'it has no rows');
    }
    return {staging, report};
}
