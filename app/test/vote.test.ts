import {waitFor} from '@testing-library/react-native';
import {Guest, plannedVote, RICH_MENU} from '../../server/test/invitations/support';
import {noteForRestaurant} from '../src/screens/Sharing/notes';
import {
    linking,
    network,
    newDiner,
    see,
    seeNo,
    serverForFile,
    share,
    signInOnScreen,
    startApp,
    tap,
    type,
    unreachable,
    visible,
} from './support';
import {gate} from './support/nearby';

const server = serverForFile();

function openAs(member, {invitation}) {
    linking.initialUrl = invitation.url;
    return startApp(server, {as: member});
}

const tick = (name: string) => tap(new RegExp(name), 'checkbox');
const tickedCount = () => visible().queryAllByRole('checkbox', {checked: true}).length;
const requestsTo = async manager => (await manager.ok('GET', '/me/booking-requests')).items;

test('from a cold start and signed out, a link leads to the menus, and the guest votes and changes their mind', async () => {
    const vote = await plannedVote(server, {menu: RICH_MENU});
    const {host, api, ids} = vote;
    const expectReply = reply =>
        waitFor(async () => expect((await host.ok('GET', api)).replies).toMatchObject([reply]));
    await openAs(undefined, vote);
    await see('Sign in to open your invitation.');
    await signInOnScreen(server, 'carl@example.com');
    await type('Your name', 'Carl');
    await tap('Continue');
    for (const text of ['Where shall we eat?', '€21.50', /Curry de légumes.*Vegan, No gluten/, '€13.00']) {
        await see(text);
    }
    await seeNo(/^(Choose|Confirm|Add a place)$/);

    await tick('Chez Ana');
    await tick('La Cantine');
    expect((await host.ok('GET', api)).replies).toEqual([]);
    await tap("I'm in, with these");
    await see(/^Your vote is in/);
    await expectReply({name: 'Carl', votes: [ids[0], ids[2]]});

    await tick('Chez Ana');
    await tick('La Cantine');
    await see(/^Any will do for you/);
    await tick('Le Bistrot');
    await see('Leading');
    await tap('Bring someone or leave a note');
    await tap('+2');
    await type('Note (optional)', 'no gluten');
    await tap('Save');
    await see('You bring 2 people · no gluten');
    await see('4 people are in');
    await expectReply({votes: [ids[1]], plus: 2, note: 'no gluten'});
});

test('a tick that does not reach the server is taken back, and said', async () => {
    await openAs(await newDiner(server), await plannedVote(server));
    await tap('Any will do');
    await see(/^Any will do for you/);
    network.intercept = request => request.startsWith('PUT') && unreachable();
    await tick('Chez Ana');
    await see('The server is not answering.');
    await waitFor(() => expect(tickedCount()).toBe(0));
});

test('a guest is told when their place drops out, and is shown a result they did not vote for with a way out', async () => {
    const vote = await plannedVote(server);
    const {manager, host, api, ids} = vote;
    await openAs(await newDiner(server), vote);
    await tick('Chez Ana');
    await tap("I'm in, with these");
    await see(/^Your vote is in/);
    await manager.ok('PATCH', `/restaurants/${ids[0]}`, {closed: true});
    await see(/have dropped out/);
    await seeNo(/Chez Ana/);
    await tick('La Cantine');
    await see(/^Your vote is in/);

    await host.ok('PATCH', api, {restaurantId: ids[1]});
    await see(/You voted for others, and are still counted in/);
    await see('Le Bistrot');
    await tap('Count me out');
    await see('Not coming');
    expect((await host.ok('GET', api)).headcount).toBe(1);
});

test('the host sees who chose what, changes the choices with no vote lost, and confirms the leader', async () => {
    const vote = await plannedVote(server);
    const {manager, host, api, page, ids} = vote;
    await manager.createRestaurant({name: 'Le Dernier'});
    await openAs(host, vote);
    await see('1 person is in');
    await new Guest(server).answer(page, {name: 'Inès', vote: [ids[0], ids[1]]});
    await new Guest(server).answer(page, {name: 'Noé', answer: 'any'});
    await see('Any will do for 1 person');
    await see('Tied');
    await tick('Le Bistrot');
    await see('You, Inès');

    await tap('Remove from the vote: Chez Ana');
    await tap('Undo');
    await see('Chez Ana');
    await tap('Remove from the vote: La Cantine');
    await see('La Cantine removed from the vote');
    expect(visible().queryAllByRole('button', {name: /^Remove from the vote/}).length).toBe(0);
    await tap('Add a place');
    await type('Name, dish or cuisine', 'dernier');
    await tap(/Le Dernier/);
    await see('Tick all that suit you');
    const {options} = await host.ok('GET', api);
    expect(options.map(({restaurant, votes}) => `${restaurant.name} ${votes}`)).toEqual([
        'Chez Ana 1',
        'Le Bistrot 2',
        'Le Dernier 0',
    ]);

    await tap('Confirm: Le Bistrot');
    await tap('Tell them');
    await seeNo('Tell them');
    expect(share.sent[0].message).toMatch(new RegExp(`^It is settled: lunch at Le Bistrot .*${page}$`, 's'));
    await see('Book for 3');
});

test('the notes go with the request as the host edits them, and follow the table to another restaurant', async () => {
    const vote = await plannedVote(server);
    const {manager, host, page, ids} = vote;
    await new Guest(server).answer(page, {name: 'Inès', plus: '1', note: 'no gluten'});
    await new Guest(server).answer(page, {name: 'Omar', answer: 'out', note: 'at the dentist'});
    await openAs(host, vote);
    await tap('Choose: La Cantine');
    await see('Omar: at the dentist');
    await tap('Book for 3');
    const field = await waitFor(() => visible().getByDisplayValue('no gluten'));
    await type(field.props['aria-label'] ?? field.props.accessibilityLabel, 'By the window\nno gluten');
    await tap('Send request');
    await see('Pending');
    await manager.ok('PATCH', `/bookings/${(await requestsTo(manager))[0].id}`, {status: 'accepted'});
    await see('Accepted');
    await see('Pass the notes on to the restaurant');

    await tap('Change restaurant');
    await see('From the vote');
    await type('Name, dish or cuisine', (await manager.createRestaurant({name: 'Ailleurs'})).name);
    await tap(/Ailleurs/);
    await tap('Cancel it, and request a table there');
    await see('Pending');
    await see('3 people are in');
    const {items} = await host.ok('GET', '/me/bookings');
    expect(items.find(({status}) => status === 'cancelled')).toMatchObject({restaurantId: ids[2]});
    expect(items.filter(({status}) => status !== 'cancelled')).toMatchObject([
        {restaurant: {name: 'Ailleurs'}, partySize: 3, note: 'By the window\nno gluten'},
    ]);
});

test('when the chosen restaurant closes, the host is offered the runner-up', async () => {
    const vote = await plannedVote(server);
    const {manager, host, api, page, ids} = vote;
    await new Guest(server).answer(page, {name: 'Inès', vote: [ids[0], ids[2]]});
    await host.ok('PATCH', api, {restaurantId: ids[0]});
    await manager.ok('PATCH', `/restaurants/${ids[0]}`, {closed: true});
    await openAs(host, vote);
    await see('Restaurant unavailable');
    await tap(/Go to La Cantine instead/);
    await see('Book for 2');
});

test('on a slow server, the picker shows no list under the wrong chip, and takes one pick', async () => {
    const vote = await plannedVote(server);
    const {manager, host, api, ids} = vote;
    await manager.openWithMenu({name: 'Le Voisin', lat: vote.restaurants[0].lat, lon: vote.restaurants[0].lon});
    await host.ok('PATCH', api, {restaurantId: ids[0]});
    await openAs(host, vote);
    await tap('Change restaurant');
    await see('Le Voisin');
    const slow = gate();
    network.intercept = request => (/^PATCH|favourites$/.test(request) ? slow.wait : undefined);
    await tap('Favourites');
    await seeNo('Le Voisin');
    await tap(/Le Bistrot/);
    await tap(/La Cantine/);
    slow.open();
    await see('Tell them');
    expect((await host.ok('GET', api)).restaurant.id).toBe(ids[1]);
});

test('when their answers are lost, a confirmation, a new restaurant and a new link each show all the same', async () => {
    const vote = await plannedVote(server);
    await openAs(vote.host, vote);
    await tap('Remove from the vote: Chez Ana');
    await see('Undo');
    network.loseAnswerTo = `PATCH ${vote.api}`;
    await tap('Choose: Le Bistrot');
    await see('Book for 1');
    expect(visible().queryAllByText('Undo').length).toBe(0);

    await tap('Change restaurant');
    network.loseAnswerTo = `PATCH ${vote.api}`;
    await tap(/La Cantine/);
    await tap('Renew the link');
    network.loseAnswerTo = `POST ${vote.api}/link`;
    await tap(/keep/i);
    await see('The server is not answering.');
    const [renewed] = (await vote.host.ok('GET', '/me/invitations')).items;
    await waitFor(() => expect(network.requests).toContain(`GET /invitations/${renewed.token}`));
    await tap('Tell them');
    await waitFor(() => expect(share.sent[0]?.message).toMatch(new RegExp(`La Cantine.*${renewed.token}$`, 's')));
});

test.each([
    ['counts a note that two people left', '', ['no gluten', 'vegan', 'no gluten'], 'no gluten ×2\nvegan'],
    [
        'keeps what the host wrote, and repeats nothing',
        'Terrace\nvegan',
        ['vegan', 'no nuts'],
        'Terrace\nvegan\nno nuts',
    ],
    ['brings a count up to date', 'vegan ×2', ['vegan', 'vegan', 'vegan'], 'vegan ×3'],
])('the note for the restaurant %s', (_what, sent, notes, expected) => {
    expect(noteForRestaurant(sent, notes)).toBe(expected);
});
