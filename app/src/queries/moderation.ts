import type {Report, ReportInput} from '@dailymenu/core/api/moderation';
import {api} from '../services/api';

export function fileReport(body: ReportInput): Promise<Report> {
    return api('POST /reports', {body});
}
