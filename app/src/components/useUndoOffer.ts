import {useEffect, useState} from 'react';
import {offerUndo} from '../services/toast';

/** `offerUndo` for what can be undone only while the calling component is there. Its offers go with it. */
export function useUndoOffer(): (message: string, undo: () => void) => void {
    const [withdrawals] = useState<(() => void)[]>([]);
    useEffect(() => () => withdrawals.forEach(withdraw => withdraw()), [withdrawals]);
    return (message, undo) => void withdrawals.push(offerUndo(message, undo));
}
