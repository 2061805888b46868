import {expect, test} from 'vitest';
import {addDays, nextParisMidnight, parisDate, parisInstant, parisTime} from '../src/parisTime';

test('at 22:30 UTC on 1 July it is 2 July', () => {
    expect(parisDate(new Date('2027-07-01T22:30:00Z'))).toBe('2027-07-02');
});

test.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
    ['2027-06-15', 24],
])('%s lasts %i hours and counts as one day', (date, hours) => {
    const midnight = parisInstant(date, '00:00');
    const next = nextParisMidnight(midnight);

    expect((next.getTime() - midnight.getTime()) / 3_600_000).toBe(hours);
    expect(parisDate(next)).toBe(addDays(date, 1));
});

test("the packed zone agrees with Node's own data for every day until 2060", () => {
    const reference = new Intl.DateTimeFormat('sv-SE', {
        timeZone: 'Europe/Paris',
        dateStyle: 'short',
        timeStyle: 'short',
    });
    const days = Array.from({length: 35 * 365}, (_, day) => new Date(Date.UTC(2026, 0, day, 22, 30)));

    expect(days.filter(instant => `${parisDate(instant)} ${parisTime(instant)}` !== reference.format(instant))).toEqual(
        [],
    );
});
