import type {Position} from '@dailymenu/core/distance';
import {unreadable, type OnProgress} from '../../inputFiles/textFile';
import {toCandidate, type Candidate} from './candidates';
import type {Defaults} from './details';
import {positionReader} from './position';
import {Report} from './report';
import {openSourceFile} from './sourceFile';

interface PlanOptions {
    defaults: Defaults;
    towns: Position[];
    listsAllRows: boolean;
}

/** Reads and checks a whole file, with no database: a fault on its last line must leave nothing behind. */
export async function planImport(
    path: string,
    {defaults, towns, listsAllRows}: PlanOptions,
    onProgress: OnProgress,
): Promise<{candidates: Candidate[]; report: Report}> {
    const {unit, count, batches} = await openSourceFile(path);
    const report = new Report(unit, defaults, listsAllRows);
    const readPosition = positionReader(towns);
    const candidates: Candidate[] = [];
    for await (const batch of batches) {
        for (const record of batch) {
            const candidate = toCandidate(record, readPosition, defaults);
            if (typeof candidate === 'string') {
                report.skipped.add(candidate, record.line);
            } else {
                candidates.push(candidate);
            }
            onProgress((candidates.length + report.skipped.total) / count);
        }
    }
    if (candidates.length === 0) {
        const reasons = report.skipped.describe().map(line => line.trim());
        throw unreadable(path, reasons.length > 0 ? `no row is usable: ${reasons.join('; ')}` : 'it has no rows');
    }
    return {candidates, report};
}
