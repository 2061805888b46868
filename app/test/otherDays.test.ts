import {goBack, network, openTab, see, seeNo, serverForFile, START, startApp, tap, TOMORROW, visible} from './support';
import {expectListed, leaveAndReturn, newDistrict, seeOnCard} from './support/nearby';

const server = serverForFile();
afterEach(async () => {
    jest.restoreAllMocks();
    await server.setTime(START);
});

const dish = (date: string, name: string, price = 9) => ({date, price, courses: [{type: 'main', name}]});

async function districtWithAWeek() {
    const district = await newDistrict(server);
    const paul = await district.open('Chez Paul', 300);
    const zinc = await district.open('Le Zinc', 900);
    await district.manager.publish(paul.restaurant, dish(TOMORROW, 'Choucroute'));
    await district.manager.publish(zinc.restaurant, dish('2027-03-12', 'Aïoli'));
    return {...district, todaysMenus: [paul.menu, zinc.menu]};
}

test('a chosen day holds for the list, Detail, the map and Menu match, and not overnight', async () => {
    await (await districtWithAWeek()).visit();
    await tap('Other days');
    await visible().findByLabelText('Today: 2 menus');
    await tap('Tomorrow: 1 menu');
    await expectListed('Chez Paul');
    await tap(/^4 min walk \+/);
    await see('Menu for Wednesday 10 March');
    await goBack();

    await tap('Show the map');
    await tap('Menu at €9.00');
    await seeOnCard('Choucroute');
    await openTab('match');
    await see('1 of 1');
    await see('Choucroute');
    await tap('Thu 11 Mar: 0 menus');
    await see('No menu posted near you yet for Thursday 11 March');
    await tap('Fri 12 Mar: 1 menu', 'button');
    await see('Aïoli');

    await server.setTime('2027-03-10T09:00:00Z');
    await startApp(server);
    await seeOnCard('Choucroute');
    await expectListed('Chez Paul');
});

test('tomorrow is offered when lunch is over, and putting the days away returns to today', async () => {
    const {visit} = await districtWithAWeek();
    await visit();
    await expectListed('Chez Paul', 'Le Zinc');
    await seeNo(/Lunch is over/);
    await server.setTime('2027-03-09T14:00:00Z');
    await leaveAndReturn();
    await see('Lunch is over in most places.');
    await tap('Tomorrow: 1 menu');
    await seeOnCard('Choucroute');
    await seeNo(/Lunch is over/);
    await tap('Today only');
    await expectListed('Chez Paul', 'Le Zinc');
    expect(visible().queryAllByRole('radio')).toHaveLength(0);
});

test('an empty day offers tomorrow, and the restaurants that have no menu', async () => {
    const {visit, manager, todaysMenus} = await districtWithAWeek();
    await Promise.all(todaysMenus.map(({id}) => manager.ok('POST', `/menus/${id}/withdraw`)));
    await visit();
    await see('No daily menu posted near you today');
    await tap('2 restaurants without a menu');
    await see('Today · 2 restaurants without a menu');
    await goBack();
    await tap('Tomorrow: 1 menu');
    await expectListed('Chez Paul');
    await tap('Other restaurants');
    await see('Tomorrow · 1 restaurant without a menu');
    await tap('Le Zinc');
    await see(/12 rue Terme/);
});

test("offline, each day keeps its own menus, and those read yesterday for today show as today's", async () => {
    await (await districtWithAWeek()).visit();
    await expectListed('Chez Paul', 'Le Zinc');
    await tap('Other days');
    await tap('Tomorrow: 1 menu');
    await seeOnCard('Choucroute');

    await network.goOffline();
    await tap('Today: 2 menus');
    await expectListed('Chez Paul', 'Le Zinc');
    await seeNo('Choucroute');
    await tap('Fri 12 Mar');
    await see('No saved menu matches');

    const now = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + 24 * 60 * 60_000);
    await leaveAndReturn();
    await seeOnCard('Choucroute');
    await see(/Menus as of Tuesday 9 March at 10:0\d\. This list is partial\./);
});
