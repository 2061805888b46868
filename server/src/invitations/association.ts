import {LINK_PREFIXES} from '@dailymenu/core/links';
import type {FastifyInstance} from 'fastify';
import type {Settings} from '../settings';

const OPTIONS = {config: {public: true}, schema: {hide: true}} as const;

/** The files by which iOS and Android let the app open this host's links and use its passkeys. */
export function associationRoutes(app: FastifyInstance, settings: Settings): void {
    const {IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256} = settings;
    if (IOS_APP_ID) {
        const components = Object.values(LINK_PREFIXES).map(prefix => ({'/': `${prefix}*`}));
        app.get('/.well-known/apple-app-site-association', OPTIONS, () => ({
            applinks: {details: [{appIDs: [IOS_APP_ID], components}]},
            webcredentials: {apps: [IOS_APP_ID]},
        }));
    }
    if (ANDROID_CERT_SHA256.length > 0) {
        app.get('/.well-known/assetlinks.json', OPTIONS, () => [
            {
                relation: ['handle_all_urls', 'get_login_creds'].map(name => `delegate_permission/common.${name}`),
                target: {
                    namespace: 'android_app',
                    package_name: ANDROID_PACKAGE,
                    sha256_cert_fingerprints: ANDROID_CERT_SHA256,
                },
            },
        ]);
    }
}
