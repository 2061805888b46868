import {button, expect, newDiner, newManager, settled, test, TOMORROW, visible} from './support';
import {withCentre} from './support/centre';

const word = (letters: number) => 'W'.padEnd(letters, 'w');

/** The long texts, and their neighbours, that stick out of what holds them, unless that scrolls sideways. */
function overflowing(root: Element) {
    const sticksOut = (text: Element) => {
        const {left, right} = text.getBoundingClientRect();
        for (let box = text.parentElement; box; box = box.parentElement) {
            const edges = box.getBoundingClientRect();
            if (edges.width > 0 && (right > edges.right + 1 || left < edges.left - 1)) {
                return true;
            }
            if (box.scrollWidth > box.clientWidth && getComputedStyle(box.parentElement ?? box).overflowX === 'auto') {
                return false;
            }
        }
        return false;
    };
    return [...root.querySelectorAll('[dir=auto], p, h1, li, button')]
        .filter(text => /www/.test(text.parentElement!.textContent!) && sticksOut(text))
        .map(text => text.textContent!.replace(/w+/g, 'w'));
}

test('names of the greatest length, with no space, stay on a small screen', async ({open, server}) => {
    const [manager, host] = [await newManager(server, word(50)), await newDiner(server, word(50))];
    const guest = await newDiner(server, `X${word(49)}`);
    const courses = [{type: 'main', name: word(120), dishTags: []}];
    const {restaurant, menu} = await manager.openWithMenu({name: word(80), address: word(200)}, {courses});
    const lunch = {restaurantId: restaurant.id, date: TOMORROW, time: '12:30', note: word(200)};
    const {token, url} = await host.ok('POST', '/invitations', lunch);
    await guest.ok('PUT', `/invitations/${token}/reply`, {answer: 'in'});
    await guest.ok('POST', '/bookings', {...lunch, partySize: 2});
    await guest.ok('PUT', `/favourites/${restaurant.id}`);
    await guest.ok('PUT', `/menus/${menu.id}/like`);
    await host.ok('PUT', '/me/tastes', {cuisines: []});
    const viewport = {width: 320, height: 640};

    for (const [member, paths] of [
        [host, ['/', '/new-for-you', '/match', `/i/${token}`, '/my-menus']],
        [guest, ['/profile', `/i/${token}`, '/my-menus', '/favourites', '/bookings', `/book/${restaurant.id}`]],
        [manager, ['/manager', '/manager/bookings']],
    ] as const) {
        const page = await open('/app/about', {...withCentre(server, member), viewport});
        for (const path of paths) {
            await page.goto(`/app${path}`);
            await expect(visible(page).getByText(/www/).first()).toBeAttached();
            await settled(page);
            expect.soft(await visible(page).evaluate(overflowing), path).toEqual([]);
        }
    }

    const page = await open(url, {viewport});
    await page.getByLabel('Your first name').fill(`Y${word(49)}`);
    await button(page, "I'm in").click();
    await expect(page.getByText("You're in")).toBeVisible();
    expect(await page.locator('body').evaluate(overflowing)).toEqual([]);
});
