import {button, CENTRE, expect, expectAccessible, newDiner, newManager, northOf, test, visible} from './support';
import {withCentre} from './support/centre';

async function openMatch(open, server) {
    const manager = await newManager(server);
    for (const number of [1, 2, 3]) {
        await manager.openWithMenu({name: `Table ${number}`, ...northOf(CENTRE, number * 100)});
    }
    return open('/app/match', withCentre(server, await newDiner(server)));
}

const topName = page => page.getByTestId('top-card').getByRole('heading').innerText();

async function drag(page, by: number) {
    await page.mouse.move(195, 300);
    await page.mouse.down();
    await page.mouse.move(195 + by, 305, {steps: 10});
}

test('acceptance check 7: with 3 menus nearby, Menu match shows exactly 3 cards, none repeated', async ({
    open,
    server,
}) => {
    const page = await openMatch(open, server);
    const names: string[] = [];
    for (const position of [1, 2, 3]) {
        await expect(page.getByText(`${position} of 3`)).toBeVisible();
        names.push(await topName(page));
        await button(page, 'Next').click();
    }
    expect(names.sort()).toEqual(['Table 1', 'Table 2', 'Table 3']);
    await expect(page.getByText('That was the last card')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Shuffle').click();
    await expect(page.getByText('1 of 3')).toBeVisible();
    await expectAccessible(page);
});

test('the card follows the finger; left shows the next one and right opens Detail', async ({open, server}) => {
    const page = await openMatch(open, server);
    const transform = () =>
        page.getByTestId('top-card').evaluate(card => {
            const {e: x, b: tilt} = new DOMMatrix(getComputedStyle(card).transform);
            return {x, tilt};
        });
    await expect(page.getByText('1 of 3')).toBeVisible();
    await drag(page, -170);
    await expect.poll(async () => (await transform()).x).toBeLessThan(-120);
    expect((await transform()).tilt).toBeLessThan(0);
    await page.mouse.up();
    await expect(page.getByText('2 of 3')).toBeVisible();

    const name = await topName(page);
    await drag(page, 170);
    await page.mouse.up();
    await expect(page).toHaveURL(/\/app\/r\//);
    await expect(visible(page).getByText(name).first()).toBeVisible();
    await page.goBack();
    await expect(page.getByText('2 of 3')).toBeVisible();
    await expect.poll(async () => Math.abs((await transform()).x)).toBeLessThan(1);
});
