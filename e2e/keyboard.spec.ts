import {button, expect, newDiner, newManager, test} from './support';

test('the arrow keys move the choice through a group of radio buttons, and round its ends', async ({open, server}) => {
    const {restaurant} = await (await newManager(server)).openWithMenu();
    const page = await open(`/app/r/${restaurant.id}`, {as: await newDiner(server)});
    await button(page, 'Request booking').click();
    await page.getByRole('radio', {name: 'Tomorrow'}).click();
    const times = page.getByRole('radiogroup', {name: 'Time'}).getByRole('radio');
    await times.first().click();

    for (const [key, index] of [
        ['ArrowRight', 1],
        ['ArrowUp', 0],
        ['ArrowLeft', -1],
        ['ArrowDown', 0],
    ] as const) {
        await page.keyboard.press(key);
        await expect(times.nth(index)).toBeChecked();
        await expect(times.nth(index)).toBeFocused();
    }
    await expect(page.getByRole('radio', {name: 'Tomorrow'})).toBeChecked();
});
