import {expect, test} from 'vitest';
import {bookingDates, bookingSlots, shownStatus} from '../src/bookings';
import {isQuietAt} from '../src/quietHours';

const hours = {lunchOpen: '12:00', lunchClose: '13:00'};

test('slots are every 15 minutes from the opening, without the closing or the present minute', () => {
    const morning = new Date('2027-03-09T09:00:00Z');
    expect(bookingSlots(hours, '2027-03-09', morning)).toEqual(['12:00', '12:15', '12:30', '12:45']);
    expect(bookingSlots({lunchOpen: '11:50', lunchClose: '12:10'}, '2027-03-09', morning)).toEqual(['11:50', '12:05']);
    expect(bookingSlots(hours, '2027-03-09', new Date('2027-03-09T11:30:00Z'))).toEqual(['12:45']);
    expect(bookingSlots(hours, '2027-03-08', morning)).toEqual([]);
    expect(bookingSlots(hours, '2027-03-24', morning)).toEqual([]);
});

test('the 14 days ahead are counted on the Paris calendar, across a clock change', () => {
    const dates = bookingDates(new Date('2027-03-20T23:30:00Z'));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([15, '2027-03-21', '2027-04-04']);
});

test('a request still pending at its slot was not confirmed', () => {
    const slot = {date: '2027-07-01', time: '12:30'};
    expect(shownStatus({...slot, status: 'pending'}, new Date('2027-07-01T10:29:59Z'))).toBe('pending');
    expect(shownStatus({...slot, status: 'pending'}, new Date('2027-07-01T10:30:00Z'))).toBe('notConfirmed');
    expect(shownStatus({...slot, status: 'accepted'}, new Date('2027-07-01T10:30:00Z'))).toBe('accepted');
});

test.each([
    ['11:00', '12:00', ['11:00', '11:59'], ['10:59', '12:00']],
    ['22:00', '08:00', ['22:00', '00:00', '07:59'], ['21:59', '08:00']],
    ['11:00', '11:00', [], ['10:59', '11:00']],
    ['11:00', null, [], ['11:30']],
    [null, '12:00', [], ['11:30']],
])('quiet hours from %s to %s', (quietStart, quietEnd, quiet, others) => {
    expect([...quiet, ...others].filter(time => isQuietAt({quietStart, quietEnd}, time))).toEqual(quiet);
});
