import {APP_SCHEME, browserAppPath, linkPath, parseLink, phoneAppLink, type Link} from '@dailymenu/core/links';
import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {packageFile} from '../../src/packageFile';
import {Visitor} from '../support/cast';
import {useServer} from '../support/useServer';
import {Guest, picturePathOf, plannedLunch} from './support';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = useServer({
    standIn: true,
    env: {IOS_APP_ID: 'ABCDE12345.app.dailymenu', ANDROID_CERT_SHA256: FINGERPRINT},
});

const LINKS: Link[] = [
    {kind: 'restaurant', id: 'key'},
    {kind: 'invitation', token: 'key'},
];
const native = (path: string) => readFileSync(packageFile(`app/${path}`), 'utf8');
const captured = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(match => match[1]);
const manifest = native('android/app/src/main/AndroidManifest.xml');
const verifiedFilter = /<intent-filter android:autoVerify="true">.*?<\/intent-filter>/s.exec(manifest)![0];
const androidPrefixes = captured(
    verifiedFilter,
    /scheme="https" android:host="\$\{linkHost}" android:pathPrefix="(.*?)"/g,
);

async function association(name: string) {
    const {status, headers, body} = await new Visitor(server).get(`/.well-known/${name}`);
    expect([status, headers.get('content-type')]).toEqual([200, expect.stringMatching(/^application\/json/)]);
    return body;
}

test('Android claims the links that the parser reads, for the package that the server vouches for', async () => {
    expect(androidPrefixes.map(prefix => parseLink(`${server.url}${prefix}key`, [server.url]))).toEqual(LINKS);
    expect(manifest).toContain(`<data android:scheme="${APP_SCHEME}" />`);
    expect(await association('assetlinks.json')).toEqual([
        {
            relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
            target: {
                namespace: 'android_app',
                package_name: captured(native('android/app/build.gradle'), /applicationId "(.*)"/g)[0],
                sha256_cert_fingerprints: [FINGERPRINT],
            },
        },
    ]);
});

test('iOS claims the same links, and the scheme', async () => {
    const {applinks, webcredentials} = await association('apple-app-site-association');
    const [{appIDs, components}] = applinks.details;
    const bundleIds = captured(
        native('ios/DailyMenu.xcodeproj/project.pbxproj'),
        /PRODUCT_BUNDLE_IDENTIFIER = "?(.*?)"?;/g,
    );
    const schemes = captured(
        native('ios/DailyMenu/Info.plist'),
        /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.*?)</g,
    );

    expect(components.map(component => component['/'].replace('*', 'key'))).toEqual(LINKS.map(linkPath));
    expect([appIDs, webcredentials.apps]).toEqual(Array(2).fill([...new Set(bundleIds)].map(id => `ABCDE12345.${id}`)));
    expect(captured(native('ios/DailyMenu/DailyMenu.entitlements'), /<string>(.*):\$\(LINK_HOST\)</g)).toEqual([
        'applinks',
        'webcredentials',
    ]);
    expect(LINKS.map(link => phoneAppLink(link).split(':')[0])).toEqual([...schemes, ...schemes]);
});

test("a sample's page says that it is one, and what must stay in the browser is not claimed by the apps", async () => {
    const {page} = await plannedLunch(server);
    const html = await new Guest(server).read(page);
    const paths = [picturePathOf(html), ...captured(html, /href="(\/.*?)"/g)];

    expect(html).toMatch(/og:title[^>]*\(Sample\).*this restaurant and its menus are invented/s);
    expect(paths).toContain(browserAppPath(parseLink(page) as Link));
    expect(paths.filter(path => androidPrefixes.some(prefix => path.startsWith(prefix)))).toEqual([]);
});
