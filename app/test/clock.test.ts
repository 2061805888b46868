import {appModule, newDiner, serverForFile, startApp} from './support';

const server = serverForFile();

afterEach(() => jest.restoreAllMocks());

test('an answer that was slow to arrive does not set the clock back, and a real gap is corrected', async () => {
    await startApp(server, {as: await newDiner(server)});
    const {noteServerTime, serverNow} = appModule('services/clock');
    const now = Date.now();
    jest.spyOn(Date, 'now').mockReturnValue(now);
    noteServerTime('Tue, 09 Mar 2027 23:00:10 GMT', now);
    noteServerTime('Tue, 09 Mar 2027 22:59:50 GMT', now - 25_000);
    expect(serverNow().toISOString()).toBe('2027-03-09T23:00:10.000Z');
    noteServerTime('Tue, 09 Mar 2027 22:00:00 GMT', now - 25_000);
    expect(serverNow().toISOString()).toBe('2027-03-09T22:00:00.000Z');
});
