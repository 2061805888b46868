import type {Reason} from '@dailymenu/core/api/discovery';
import type {Course} from '@dailymenu/core/api/menus';
import {dietsOf, tagsOf} from '@dailymenu/core/courses';
import {walkMinutes} from '@dailymenu/core/distance';
import {mainsOf, type Filters} from '@dailymenu/core/filters';
import {firstPosition} from '@dailymenu/core/masks';
import {CUISINES} from '@dailymenu/core/vocabulary';
import {courseAnswersWish} from '@dailymenu/core/wishes/highlighting';
import {readWish} from '@dailymenu/core/wishes/wish';
import {FACT} from '../searchIndex/facts';
import {postsRegularly, type Row} from '../searchIndex/row';
import type {Neighbours} from './neighbours';
import {isNew, type RankingInputs} from './ranking';
import {leadCuisine} from './taste';

const CLOSE_BY_MINUTES = 5;
/** Among fewer other menus, nothing is rare or cheap. */
const MIN_NEIGHBOURS = 4;
const GOOD_VALUE_PERCENT = 75;

export interface ReasonInputs extends Pick<RankingInputs, 'taste' | 'newSinceMs'> {
    neighbours: Neighbours;
    likedByPeers: string[];
    filters: Filters;
}

type Rule = (place: Row, inputs: ReasonInputs) => Reason | false | undefined;

/** The card names this course, so it must be one that the filters ask for. */
function suits(course: Course, {dishTags = [], diets = [], text}: Filters): boolean {
    const hasWantedTag = dishTags.length === 0 || dishTags.some(tag => tagsOf(course).includes(tag));
    const answersWish = !text || courseAnswersWish(course, readWish(text));
    return hasWantedTag && answersWish && diets.every(diet => dietsOf(course).includes(diet));
}

const likedDish: Rule = (place, {taste, filters}) => {
    for (const [position, fact] of [FACT.firstDishKind, FACT.secondDishKind].entries()) {
        const liked = taste.likedDishes.get(place.get(fact));
        const course = liked && mainsOf(place.menuCard()?.courses)[position];
        if (course && liked.place.restaurant !== place.restaurant && suits(course, filters)) {
            const {id, name} = liked.place.restaurantCard();
            return {kind: 'dish', dish: course.name, likedDish: liked.name, likedAt: {id, name}};
        }
    }
    return undefined;
};

const onlyCuisine: Rule = (place, {neighbours: {loneCuisines, pricesCents}}) => {
    const cuisine = CUISINES[firstPosition(place.get(FACT.cuisines) & loneCuisines)];
    return place.hasMenu && pricesCents.length > MIN_NEIGHBOURS && cuisine && {kind: 'onlyCuisine', cuisine};
};

const likedCuisine: Rule = (place, {taste}) => {
    const cuisine = CUISINES[leadCuisine(place, taste)];
    return (place.get(FACT.cuisines) & taste.habits) !== 0 && cuisine && {kind: 'cuisine', cuisine};
};

const goodValue: Rule = (place, {neighbours: {pricesCents}}) => {
    if (!place.hasMenu || pricesCents.length <= MIN_NEIGHBOURS) {
        return false;
    }
    const price = place.get(FACT.priceCents);
    const dearer = pricesCents.reduce((count, other) => count + Number(other > price), 0);
    const cheaperThanPercent = Math.floor((100 * dearer) / (pricesCents.length - 1));
    return cheaperThanPercent >= GOOD_VALUE_PERCENT && {kind: 'goodValue', cheaperThanPercent};
};

/** The most tempting first. */
const RULES: Rule[] = [
    likedDish,
    (place, {neighbours}) => place.restaurant === neighbours.mostLiked?.restaurant && {kind: 'mostLiked'},
    (place, {likedByPeers}) => likedByPeers.includes(place.restaurant.id) && {kind: 'sharedFavourites'},
    onlyCuisine,
    (place, inputs) => isNew(place, inputs) && {kind: 'new'},
    likedCuisine,
    goodValue,
    place => !place.hasMenu && postsRegularly(place) && {kind: 'postsRegularly'},
    (place, {taste}) => taste.habits !== 0 && place.get(FACT.cuisines) !== 0 && {kind: 'different'},
    place => walkMinutes(place.distanceM) <= CLOSE_BY_MINUTES && {kind: 'closeBy'},
];

export function reasonFor(place: Row, inputs: ReasonInputs): Reason {
    for (const rule of RULES) {
        const reason = rule(place, inputs);
        if (reason) {
            return reason;
        }
    }
    return {kind: 'unopened'};
}
