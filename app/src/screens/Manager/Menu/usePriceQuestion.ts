import type {MenuInput} from '@dailymenu/core/api/menus';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../components/useFormat';
import {confirm} from '../../../services/dialog';

/** Asks about prices that are allowed, but more often a slip. Gives whether to go on. */
export function usePriceQuestion(): (menu: MenuInput) => Promise<boolean> {
    const {t} = useTranslation();
    const format = useFormat();

    function doubtAbout({price, formulaPrice, mainPrice}: MenuInput): string | undefined {
        if (price === 0) {
            return t('manager.doubt.free', {price: format.price(price)});
        }
        for (const [doubt, part] of [
            ['dearFormula', formulaPrice],
            ['dearMain', mainPrice],
        ] as const) {
            if (price !== null && part !== null && part > price) {
                return t(`manager.doubt.${doubt}`, {part: format.price(part), price: format.price(price)});
            }
        }
        return undefined;
    }

    return async menu => {
        const message = menu.status === 'published' && doubtAbout(menu);
        const labels = {label: t('manager.doubt.publish'), cancelLabel: t('manager.doubt.correct')};
        return !message || confirm({title: t('manager.doubt.pricesTitle'), message, ...labels});
    };
}
