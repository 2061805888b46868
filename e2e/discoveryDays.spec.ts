import {
    button,
    CENTRE,
    expect,
    expectAccessible,
    newDiner,
    newManager,
    northOf,
    test,
    TOMORROW,
    visible,
} from './support';
import {withCentre} from './support/centre';

const CUISINES = ['french', 'thai', 'greek', 'pizza'];
const QUESTION = 'What do you like to eat?';
const BATCH_MS = 15_000;

const cards = page => visible(page).getByTestId('suggestion');
const namesOn = async page => (await cards(page).allInnerTexts()).map(text => text.match(/Table [A-Z]/)[0]);

/** Twenty menus today and tomorrow, on a page whose clock can be wound on, and the batches that it sends. */
async function visitTown(server, open) {
    const [manager, diner] = [await newManager(server), await newDiner(server)];
    const names = new Map();
    for (const [index, letter] of [...'ABCDEFGHIJKLMNOPQRST'].entries()) {
        const fields = {name: `Table ${letter}`, cuisines: [CUISINES[index % 4]], ...northOf(CENTRE, 100 + 40 * index)};
        const {restaurant} = await manager.openWithMenu(fields);
        await manager.publish(restaurant, {date: TOMORROW});
        names.set(restaurant.id, restaurant.name);
    }
    const page = await open('/health', withCentre(server, diner));
    const sent: string[] = [];
    page.on('response', response => {
        if (response.url().endsWith('/discover/shown') && response.ok()) {
            sent.push(
                ...response
                    .request()
                    .postDataJSON()
                    .restaurantIds.map(id => names.get(id)),
            );
        }
    });
    await page.clock.install();
    await page.goto('/app/');
    await expect(visible(page).getByText(QUESTION)).toBeInViewport();
    const linger = () => page.clock.runFor(BATCH_MS + 2000);
    async function comeBackTomorrow() {
        await server.setTime(`${TOMORROW}T09:00:00Z`);
        await page.goto('/app/');
        await expect(cards(page)).toHaveCount(10);
    }
    return {page, sent, linger, comeBackTomorrow};
}

test('a newcomer names a cuisine, and what was really on screen rests the next day', async ({open, server}) => {
    const {page, sent, linger, comeBackTomorrow} = await visitTown(server, open);
    await expectAccessible(page);
    await button(page, 'Choose').click();
    await page.getByRole('checkbox', {name: 'Thai'}).click();
    await expectAccessible(page);
    await linger();
    expect(sent).toEqual([]);
    await button(page, 'Save').click();
    await expect(page.getByText(QUESTION)).toHaveCount(0);
    const today = await namesOn(page);
    expect(['Table F', 'Table J', 'Table N', 'Table R']).toContain(today[0]);

    await page.route('**/discover/shown', route => route.abort());
    await linger();
    await page.unroute('**/discover/shown');
    await button(page, 'Next suggestions').click();
    await expect(cards(page).nth(1)).toBeInViewport({ratio: 1});
    await linger();
    await expect.poll(() => sent).toEqual(today.slice(0, 2));

    await button(page, 'See all').click();
    await expect(visible(page).getByText(/discovered 0 of 20/)).toBeVisible();
    await expectAccessible(page);
    await linger();
    await expect.poll(() => sent.length).toBeGreaterThan(2);
    expect(sent).toEqual(today.slice(0, sent.length));
    await expect(cards(page).filter({hasText: sent.at(-1)})).toBeInViewport({ratio: 0.5});

    await comeBackTomorrow();
    expect((await namesOn(page)).filter(name => today.slice(0, 3).includes(name))).toEqual([]);
});

test('a strip that is scrolled away records nothing, and an ignored question is not asked again', async ({
    open,
    server,
}) => {
    const {page, sent, linger, comeBackTomorrow} = await visitTown(server, open);
    await linger();
    await visible(page).getByTestId('menu-card').first().hover();
    await page.mouse.wheel(0, 600);
    await expect(cards(page).first()).not.toBeInViewport();
    await cards(page)
        .first()
        .evaluate(card => card.parentElement.parentElement.scrollTo({left: 700, x: 700}));
    await expect.poll(async () => (await cards(page).first().boundingBox()).x).toBeLessThan(0);
    await linger();
    await linger();
    expect(sent).toEqual([]);

    await comeBackTomorrow();
    await expect(page.getByText(QUESTION)).toHaveCount(0);
});
