import {expect, test} from 'vitest';
import {dietsOf} from '../src/courses';
import {servesLunchOn} from '../src/lunchDays';

test.each([
    [[], undefined, []],
    [['fish'], undefined, []],
    [['meat'], ['noPork', 'noNuts'], ['noPork', 'noNuts']],
    [['vegetarian'], undefined, ['vegetarian', 'noPork']],
    [[], ['vegan'], ['vegetarian', 'vegan', 'noPork']],
    [[], ['noMilk'], ['noMilk']],
])('a course tagged %j and marked %j suits %j', (dishTags, diets, suited) => {
    expect(dietsOf({dishTags, diets})).toEqual(suited);
});

const [SUNDAY, MONDAY, TUESDAY] = ['2027-03-28', '2027-03-29', '2027-03-30'];

test.each([
    [null, null, [SUNDAY, MONDAY, TUESDAY]],
    [[2, 7], null, [SUNDAY, TUESDAY]],
    [[], null, []],
    [null, MONDAY, [TUESDAY]],
    [[1, 7], SUNDAY, [MONDAY]],
])('with weekdays %j and closed until %j, lunch is on %j and wherever a menu is', (lunchDays, closedUntil, open) => {
    const openDays = hasMenu =>
        [SUNDAY, MONDAY, TUESDAY].filter(date => servesLunchOn({lunchDays, closedUntil}, date, hasMenu));

    expect(openDays(false)).toEqual(open);
    expect(openDays(true)).toHaveLength(3);
});
