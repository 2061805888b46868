import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ParseKeys} from 'i18next';

/** The text that stands in for a menu. `answered` is whether the server has said that there is none. */
export function whyNoMenu({claimed}: Restaurant, answered: boolean): ParseKeys {
    if (!claimed) {
        return 'detail.neverPosts';
    }
    return answered ? 'detail.notPosted' : 'detail.menuUnknown';
}
