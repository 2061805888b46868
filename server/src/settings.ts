import type {ServerConfig} from '@dailymenu/core/api/accounts';
import {join, resolve, sep} from 'node:path';
import {z} from 'zod';
import type {DatabaseLocation} from './database/dataSource';

const commaList = z
    .string()
    .default('')
    .transform(list => list.split(/[,\s]+/).filter(Boolean));

const environmentSchema = z.object({
    DATA_DIR: z.string().optional(),
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address'}).optional(),
    DATABASE_MAX_GB: z.coerce.number('must be a number, such as 50').positive('must be over 0').optional(),
    MAX_WAITING_WRITES: z.coerce.number('must be a number, such as 400').positive('must be over 0').default(400),
    PUBLIC_URL: z
        .url({protocol: /^https?$/, abort: true, error: 'must be an http:// or https:// address'})
        .transform(url => new URL(url))
        .refine(url => url.href === `${url.origin}/`, 'must have no path, query or password')
        .transform(url => url.origin)
        .optional(),
    SMTP_URL: z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address'}).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    OPERATOR_CONTACT: z
        .union([z.email(), z.url({protocol: /^https$/})], 'must be an e-mail address or an https:// address')
        .optional(),
    TILE_URL: z
        .string()
        .regex(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, 'must be an http(s) address with {z}, {x} and {y}')
        .optional(),
    TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
    RATE_LIMITS: z.enum(['on', 'off'], 'must be "on" or "off"').default('on'),
    TRUST_PROXY: commaList.pipe(
        z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')),
    ),
    METRICS_PORT: z
        .string()
        .refine(port => /^[1-9]\d*$/.test(port) && Number(port) <= 65_535, 'must be a port, from 1 to 65535')
        .transform(Number)
        .optional(),
    PUSH_ALLOWED_HOSTS: commaList,
    IOS_APP_ID: z
        .string()
        .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id')
        .optional(),
    ANDROID_PACKAGE: z.string().default('app.dailymenu'),
    ANDROID_CERT_SHA256: commaList.pipe(
        z.array(
            z
                .string()
                .toUpperCase()
                .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list fingerprints such as AB:12:…'),
        ),
    ),
});

export interface CommandOptions {
    data?: string;
    sample?: boolean;
    standIn?: boolean;
}

export type Settings = Omit<z.infer<typeof environmentSchema>, 'DATA_DIR' | 'DATABASE_URL'> & {
    mode: ServerConfig['mode'];
    database: DatabaseLocation;
};

function locateDatabase(mode: Settings['mode'], folder: string, url: string | undefined): DatabaseLocation {
    if (mode === 'stand-in') {
        return {file: ':memory:'};
    }
    if (url) {
        return {url};
    }
    if (folder.split(sep).includes('node_modules')) {
        throw new Error(`The next npm install would erase ${folder}: choose a data folder outside node_modules`);
    }
    return {file: join(folder, mode === 'sample' ? 'sample.sqlite' : 'dailymenu.sqlite')};
}

export function readSettings(environment: NodeJS.ProcessEnv, options: CommandOptions): Settings {
    const mode = options.standIn ? 'stand-in' : options.sample ? 'sample' : 'live';
    const given = Object.entries(environment).filter(
        ([name, value]) => value && (mode === 'live' || name !== 'DATABASE_URL'),
    );
    const parsed = environmentSchema.safeParse(Object.fromEntries(given));
    if (!parsed.success) {
        throw new Error(parsed.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`).join('; '));
    }
    const {DATA_DIR, DATABASE_URL, ...rest} = parsed.data;
    const folder = options.data ?? DATA_DIR;
    if (DATABASE_URL && folder !== undefined) {
        const name = options.data === undefined ? 'DATA_DIR' : '--data';
        throw new Error(`${name} and DATABASE_URL name two databases: drop ${name}, or unset DATABASE_URL`);
    }
    return {...rest, mode, database: locateDatabase(mode, resolve(folder ?? 'dailymenu-data'), DATABASE_URL)};
}
