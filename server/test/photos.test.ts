import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {beforeAll, expect, test} from 'vitest';
import {newManager} from './support/cast';
import {useServer} from './support/useServer';

const server = useServer();
let manager;

beforeAll(async () => {
    manager = await newManager(server);
});

const canvas = (width, height) => sharp({create: {width, height, channels: 3, background: 'tomato'}});

const distinctPhotos = length =>
    Promise.all(
        Array.from({length}, (_, index) =>
            canvas(20 + index, 20)
                .png()
                .toBuffer(),
        ),
    );

function upload(restaurant, bytes) {
    const form = new FormData();
    form.set('photo', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
    return manager.post(`/restaurants/${restaurant.id}/photos`, form);
}

const statusOf = async path => (await fetch(server.url + path)).status;
const metadataOf = async path => sharp(await (await fetch(server.url + path)).arrayBuffer()).metadata();

test('a photo is turned upright, stripped of its metadata, and kept in two sizes', async () => {
    const sideways = await canvas(2400, 1200)
        .withMetadata({orientation: 6})
        .withExifMerge({IFD3: {GPSLatitudeRef: 'N'}})
        .jpeg()
        .toBuffer();

    const [url] = (await upload(await manager.createRestaurant(), sideways)).body.photoUrls;

    expect(await metadataOf(url)).toMatchObject({format: 'jpeg', width: 800, height: 1600});
    expect(await metadataOf(url)).not.toHaveProperty('exif');
    expect(await metadataOf(`${url}?size=card`)).toMatchObject({width: 240, height: 480});
});

test('noise, which does not compress, is stored in about 500 kB', async () => {
    const raw = {width: 1600, height: 1600, channels: 3} as const;
    const noise = await sharp(randomBytes(1600 * 1600 * 3), {raw})
        .jpeg()
        .toBuffer();

    const [url] = (await upload(await manager.createRestaurant(), noise)).body.photoUrls;

    expect(noise.length).toBeGreaterThan(1_400_000);
    expect((await metadataOf(url)).size).toBeLessThan(550_000);
});

test('there are six at most, also when more arrive together, and removing one makes room', async () => {
    const restaurant = await manager.createRestaurant();

    const answers = await Promise.all((await distinctPhotos(8)).map(photo => upload(restaurant, photo)));
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 200, 200, 200, 200, 200, 422, 422]);

    const [first] = answers.find(answer => answer.status === 200).body.photoUrls;
    expect((await manager.ok('DELETE', `/restaurants/${restaurant.id}${first}`)).photoUrls).toHaveLength(5);
    expect(await statusOf(first)).toBe(404);
});

test('a photo that is sent again is added once, even the sixth, and another restaurant can have it too', async () => {
    const [restaurant, other] = [await manager.createRestaurant(), await manager.createRestaurant()];
    const photos = await distinctPhotos(6);

    for (const [index, photo] of photos.entries()) {
        const [first, again] = await Promise.all([upload(restaurant, photo), upload(restaurant, photo)]);
        expect(first.body.photoUrls).toHaveLength(index + 1);
        expect(again.body).toEqual(first.body);
    }

    const [own] = (await upload(restaurant, photos[0])).body.photoUrls;
    const [others] = (await upload(other, photos[0])).body.photoUrls;
    await manager.ok('DELETE', `/restaurants/${restaurant.id}${own}`);
    expect([await statusOf(own), await statusOf(others)]).toEqual([404, 200]);
});

test.each([
    ['an SVG', 422, async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a text', 422, async () => 'not a photo'],
    ['an empty file', 422, async () => ''],
    ['over 10 MB', 413, async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['over 50 megapixels', 413, () => canvas(8000, 6300).jpeg({quality: 1}).toBuffer()],
])('%s is refused with %i', async (_kind, status, bytes) => {
    expect((await upload(await manager.createRestaurant(), await bytes())).status).toBe(status);
});

test("a closed restaurant's photo stops working at its public address, and its owner still sees it", async () => {
    const restaurant = await manager.createRestaurant();
    const [publicUrl] = (await upload(restaurant, await canvas(20, 20).png().toBuffer())).body.photoUrls;

    const [ownUrl] = (await manager.ok('PATCH', `/restaurants/${restaurant.id}`, {closed: true})).photoUrls;

    expect([await statusOf(publicUrl), await statusOf(ownUrl)]).toEqual([404, 200]);
});
