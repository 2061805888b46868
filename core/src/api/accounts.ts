import {z} from 'zod';
import {MAX_LENGTH} from '../limits';
import {because} from '../validation';
import {ROLES} from '../vocabulary';
import type {EndpointTable} from './endpoint';
import {idField, setField, textField, timeField} from './fields';

export const emailField = z
    .string()
    .trim()
    .toLowerCase()
    .min(1)
    .max(MAX_LENGTH.email)
    .pipe(z.email(because('validation.email')));
export const MAX_CODE_TRIES = 5;
export const codeField = z
    .string()
    .overwrite(typed => typed.replace(/\s/g, ''))
    .regex(/^\d{6}$/, because('validation.code'));
/** Other people read it, so an e-mail address given as a name loses its domain. */
export const displayNameField = textField(1, MAX_LENGTH.displayName).overwrite(name =>
    name.replace(/(\S)@\S+\.\S+/g, '$1'),
);

/** The signed-in user. Nobody else's account is ever presented this way. */
export const userSchema = z.object({
    id: z.string(),
    authSubject: z.string().describe('The e-mail address'),
    displayName: z.string().describe('Empty until the first sign-in has asked for it'),
    roles: z.array(z.enum(ROLES)),
    pushEndpoint: z.string().nullable().describe('That of the calling device'),
    notifyEnabled: z.boolean(),
    quietStart: z.string().nullable(),
    quietEnd: z.string().nullable(),
    createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({accessToken: z.string(), refreshToken: z.string(), user: userSchema});
export type SignedIn = z.infer<typeof signedInSchema>;

export const userChangesSchema = z
    .object({
        displayName: displayNameField,
        roles: setField(ROLES),
        notifyEnabled: z.boolean(),
        quietStart: timeField.nullable(),
        quietEnd: timeField.nullable(),
    })
    .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const serverConfigSchema = z.object({
    mode: z.enum(['live', 'sample', 'stand-in']),
    codesInTerminal: z.boolean(),
    publicUrl: z.string(),
    operatorContact: z.string().nullable().describe('An e-mail address, or a web address'),
    tileUrl: z.string().nullable(),
    tileAttribution: z.string(),
    sampleCities: z.array(z.object({name: z.string(), lat: z.number(), lon: z.number()})),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

const refreshBody = z.object({refreshToken: z.string().min(1).max(200)});

export const accountEndpoints = {
    'GET /auth/config': {
        summary: 'What an app needs to know of this server before sign-in',
        public: true,
        response: serverConfigSchema,
    },
    'POST /auth/otp/request': {summary: 'E-mail a sign-in code', public: true, body: z.object({email: emailField})},
    'POST /auth/otp/verify': {
        summary: 'Sign in with a code',
        public: true,
        body: z.object({email: emailField, code: codeField}),
        response: signedInSchema,
    },
    'POST /auth/refresh': {
        summary: 'Exchange a refresh token for new tokens',
        public: true,
        body: refreshBody.extend({
            userId: idField.optional().describe('With it, a refusal says `accountDeleted` if that is why'),
        }),
        response: signedInSchema,
    },
    'POST /auth/sign-out': {summary: "End this device's sign-in and its pushes", public: true, body: refreshBody},
    'GET /me': {summary: 'The signed-in user', response: userSchema},
    'PATCH /me': {
        summary: 'Change the name, roles or notification settings',
        body: userChangesSchema,
        response: userSchema,
    },
    'DELETE /me': {summary: 'Delete the account'},
} satisfies EndpointTable;
