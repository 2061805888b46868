import {z} from 'zod';
import {signedInSchema} from './accounts';
import type {EndpointTable} from './endpoint';
import {idParams, listOf} from './fields';

const base64url = z.string().regex(/^[\w-]+={0,2}$/);
const credentialFields = {id: base64url.max(1400), rawId: base64url.max(1400)};

const newCredentialSchema = z.object({
    ...credentialFields,
    response: z.object({clientDataJSON: base64url, attestationObject: base64url}),
});
export type NewCredential = z.infer<typeof newCredentialSchema>;

const assertionSchema = z.object({
    ...credentialFields,
    response: z.object({clientDataJSON: base64url, authenticatorData: base64url, signature: base64url}),
});
export type Assertion = z.infer<typeof assertionSchema>;

/** WebAuthn's own JSON, which an app hands to the platform unread. */
const ceremonyOptions = z.looseObject({challenge: z.string()});

const passkeySchema = z.object({id: z.string(), createdAt: z.string(), lastUsedAt: z.string().nullable()});
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyEndpoints = {
    'POST /auth/passkey/options': {summary: 'Begin a passkey sign-in', public: true, response: ceremonyOptions},
    'POST /auth/passkey/verify': {
        summary: 'Sign in with a passkey',
        public: true,
        body: assertionSchema,
        response: signedInSchema,
    },
    'POST /me/passkeys/options': {summary: 'Begin adding a passkey', response: ceremonyOptions},
    'POST /me/passkeys': {summary: 'Add a passkey', body: newCredentialSchema, response: passkeySchema},
    'GET /me/passkeys': {summary: "The caller's passkeys", response: listOf(passkeySchema)},
    'DELETE /me/passkeys/:id': {summary: 'Remove a passkey', params: idParams},
} satisfies EndpointTable;
