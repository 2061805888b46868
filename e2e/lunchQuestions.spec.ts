import type {Page} from '@playwright/test';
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

const at = (name: string, metres: number, more = {}) => ({name, ...northOf(CENTRE, metres), ...more});
const cards = (page: Page) => visible(page).getByTestId('menu-card');
const found = (page: Page) => visible(page).getByTestId('found-row');

test('a diner types a wish, looks at tomorrow, keeps a diet and finds a place with no menu', async ({open, server}) => {
    const manager = await newManager(server);
    const couscous = {courses: [{type: 'main', name: 'Couscous royal', diets: ['noPork']}]};
    const {restaurant} = await manager.openWithMenu(at('Chez Paul', 200));
    await manager.openWithMenu(at('Le Souk', 300), couscous);
    await manager.publish(restaurant, {...couscous, date: TOMORROW});
    const page = await open('/app/', {
        ...withCentre(server, await newDiner(server)),
        viewport: {width: 320, height: 640},
    });

    await button(page, 'Wish of the day').click();
    // react-native-web resets the caret just after a field appears, which only a script types fast enough to meet.
    await expect(button(page, 'French')).toBeVisible();
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type('couscouss');
    await expect(found(page)).toHaveText([/Le Souk/]);
    await expectAccessible(page);
    await page.keyboard.press('Enter');
    await expect(cards(page)).toHaveText([/Le Souk/]);
    await expect(visible(page).getByText('No menu has “couscouss”. Showing “couscous”.')).toBeVisible();

    await button(page, 'Other days').click();
    await page.getByRole('radio', {name: 'Tomorrow: 1 menu'}).click();
    await expect(cards(page)).toHaveText([/Chez Paul.*Couscous/]);
    await expectAccessible(page);

    await button(page, 'Filters, 1 set').click();
    await page.getByRole('checkbox', {name: 'No pork: 1 menu'}).click();
    await button(page, 'Reset').click();
    await expectAccessible(page);
    await button(page, 'Show 1 menu').click();
    await expect(button(page, 'Remove No pork')).toBeInViewport({ratio: 1});

    await button(page, /^Other restaurants/).click();
    await expect(found(page)).toHaveText([/Le Souk.*Menu not posted yet/]);
    await expectAccessible(page);
});

for (const locale of ['en-GB', 'fr-FR']) {
    test(`four typical cards fit in a screen of list, with whole targets, in ${locale}`, async ({open, server}) => {
        const manager = await newManager(server);
        const courses = [
            {type: 'starter', name: 'Velouté de potimarron', dishTags: ['vegetarian']},
            {type: 'main', name: 'Blanquette de veau', dishTags: ['meat']},
            {type: 'main', name: 'Dos de cabillaud', dishTags: ['fish'], diets: ['noGluten']},
            {type: 'dessert', name: 'Tarte Tatin'},
        ];
        for (const number of [1, 2, 3, 4]) {
            const restaurant = at(`Le Bistrot du Marché ${number}`, 100 * number, {atmospheres: ['cosy', 'terrace']});
            await manager.openWithMenu(restaurant, {
                courses,
                price: 21,
                formulaPrice: 17.5,
                formulaKind: 'either',
                mainPrice: 14,
            });
        }
        const page = await open('/app/', {
            ...withCentre(server, await newDiner(server)),
            locale,
            viewport: {width: 390, height: 844},
        });
        await expect(cards(page)).toHaveCount(4);
        const list = (await page.getByTestId('nearby-list').boundingBox())!;
        expect(4 * (await cards(page).first().boundingBox())!.height).toBeLessThanOrEqual(list.height);
        const sides = await cards(page)
            .first()
            .locator('[role=button], [role=checkbox]')
            .evaluateAll(controls =>
                controls.map(({clientWidth, clientHeight}) => Math.min(clientWidth, clientHeight)),
            );
        expect(Math.min(...sides)).toBe(44);
    });
}
