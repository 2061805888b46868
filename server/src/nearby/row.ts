import type {Position} from '@dailymenu/core/distance';
import type {MatchRecord} from '@dailymenu/core/matching';
import {Detail, DetailReal, Searched, type Rows} from './rows';

/** Reads an entry where it lies. Finish with it before the index can change. */
export class Row implements MatchRecord, Position {
    protected searched: Int32Array;
    protected reals: Float64Array;
    protected integers: Int32Array;

    constructor(
        protected rows: Rows,
        protected index: number,
        /** From the centre of the search that found it. */
        public distanceM: number,
    ) {
        this.searched = rows.searched.view.integers;
        this.reals = rows.details.view.reals;
        this.integers = rows.details.view.integers;
    }

    get id(): string {
        return this.rows.texts.slots.idOf(this.slot);
    }

    get words(): string {
        return this.rows.texts.words[this.slot] as string;
    }

    get cuisines(): number {
        return this.searched[this.index * Searched.width + Searched.cuisines] as number;
    }

    get atmospheres(): number {
        return this.searched[this.index * Searched.width + Searched.atmospheres] as number;
    }

    get dishTags(): number {
        return this.searched[this.index * Searched.width + Searched.dishTags] as number;
    }

    get mainDishTags(): number {
        return this.searched[this.index * Searched.width + Searched.mainDishTags] as number;
    }

    get priceCents(): number {
        return this.searched[this.index * Searched.width + Searched.priceCents] as number;
    }

    get lunchMinutes(): number {
        return this.searched[this.index * Searched.width + Searched.lunchMinutes] as number;
    }

    /** The restaurant's number, the same in every layer. */
    get slot(): number {
        return this.searched[this.index * Searched.width + Searched.slot] as number;
    }

    get lat(): number {
        return this.reals[this.index * DetailReal.width + DetailReal.lat] as number;
    }

    get lon(): number {
        return this.reals[this.index * DetailReal.width + DetailReal.lon] as number;
    }

    get createdAtMs(): number {
        return this.reals[this.index * DetailReal.width + DetailReal.createdAtMs] as number;
    }

    get publishedAtMs(): number {
        return this.reals[this.index * DetailReal.width + DetailReal.publishedAtMs] as number;
    }

    get ticket(): number {
        return this.searched[this.index * Searched.width + Searched.ticket] as number;
    }

    get ownerTicket(): number {
        return this.searched[this.index * Searched.width + Searched.ownerTicket] as number;
    }

    get priceBand(): number {
        return this.integers[this.index * Detail.width + Detail.priceBand] as number;
    }

    get likeCount(): number {
        return this.searched[this.index * Searched.width + Searched.likeCount] as number;
    }

    get imported(): boolean {
        return this.integers[this.index * Detail.width + Detail.imported] === 1;
    }

    /** How many diners had opened it when today, as a `dayNumber`, began. */
    openingsBefore(today: number): number {
        const at = this.index * Detail.width;
        const openedToday = (this.integers[at + Detail.lastOpeningDay] as number) >= today;
        return this.integers[at + (openedToday ? Detail.openingsBeforeThatDay : Detail.openings)] as number;
    }
}
