import {appModule, network, newDiner, newManager, see, serverForFile, startApp, tap, TOMORROW, type} from './support';

const server = serverForFile();

test('a sign-in whose answer was lost goes through at the second try', async () => {
    await startApp(server);
    await type('E-mail address', 'camille@example.com');
    await tap('Continue');
    await see('Enter your code');
    network.loseAnswerTo = 'POST /auth/otp/verify';
    await type('6-digit code', await server.codeFor('camille@example.com'));
    await tap('Sign in');

    await tap('Try again');

    await see('I also run a restaurant');
});

test('a write that is tried again is made once, and made anew after the user has undone it', async () => {
    const {id: restaurantId} = await (await newManager(server)).createRestaurant();
    const diner = await newDiner(server);
    await startApp(server, {as: diner});
    const {api} = appModule('services/api');
    const book = () => api('POST /bookings', {body: {restaurantId, date: TOMORROW, time: '12:30', partySize: 2}});
    const bookings = async () => (await diner.ok('GET', '/me/bookings')).items;
    const cancel = ({id}) => api('PATCH /bookings/:id', {params: {id}, body: {status: 'cancelled'}});
    const bookUnanswered = () => {
        network.loseAnswerTo = 'POST /bookings';
        return expect(book()).rejects.toMatchObject({code: 'unreachable'});
    };

    await bookUnanswered();
    await api('POST /views', {body: {restaurantId}});
    const first = await book();
    expect(await bookings()).toMatchObject([{id: first.id}]);

    await cancel(first);
    await bookUnanswered();
    await cancel((await bookings()).find(({status}) => status === 'pending'));
    await book();
    expect((await bookings()).map(({status}) => status).sort()).toEqual(['cancelled', 'cancelled', 'pending']);
});
