import type {BandRecords} from '../searchIndex/bandRecords';
import {FACT} from '../searchIndex/facts';
import type {Row} from '../searchIndex/row';

/** Sums up all the day's menus within the radius, whatever the filters and the diner's history. */
export class Neighbours {
    readonly pricesCents: number[] = [];
    /** The one with more likes than any other. */
    mostLiked: Row | undefined;
    private mostLikes = 0;
    private offered = 0;
    private offeredTwice = 0;

    add(records: BandRecords): void {
        const [likeCounts, cuisines] = [records.facts(FACT.likeCount), records.facts(FACT.cuisines)];
        const prices = records.facts(FACT.priceCents);
        for (let index = 0; index < records.length; index++) {
            if ((records.distancesM[index] as number) <= records.radiusM) {
                const likes = likeCounts[index] as number;
                if (likes >= this.mostLikes) {
                    this.mostLiked = likes > this.mostLikes ? records.rowAt(index) : undefined;
                    this.mostLikes = likes;
                }
                this.offeredTwice |= this.offered & (cuisines[index] as number);
                this.offered |= cuisines[index] as number;
                this.pricesCents.push(prices[index] as number);
            }
        }
    }

    /** The cuisines that exactly one of them has, as a mask. */
    get loneCuisines(): number {
        return this.offered & ~this.offeredTwice;
    }
}
