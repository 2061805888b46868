import {useState} from 'react';
import {setSearchDay, useLaterDay} from '../../queries/search';
import {useToday} from '../../services/clock';

/** The days stay in sight for as long as a later one is searched, so putting them away returns to today. */
export function useDayBar(): {isShown: boolean; toggle: () => void} {
    const today = useToday();
    const laterDay = useLaterDay();
    const [isShown, setShown] = useState(false);
    if (laterDay && !isShown) {
        setShown(true);
    }
    return {
        isShown,
        toggle() {
            setSearchDay(today);
            setShown(!isShown);
        },
    };
}
