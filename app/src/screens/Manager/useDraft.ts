import {hashKey} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import type {Form} from '../../components/forms/useForm';
import {dropDraft, keepDraft, readDraft, useDrafts} from './drafts';

export interface Draft {
    /** Whether the form holds changes that the server has not. */
    unsent: boolean;
    /** Whether those changes were there when the editor opened. */
    restored: boolean;
    discard(): void;
    /** Once the server has what the form holds. */
    markSent(): void;
}

const same = (one: object, other: object): boolean => hashKey([one]) === hashKey([other]);

/**
 * Keeps a form's changes on the device as they are typed; start the form from `readDraft(key) ?? saved`.
 * An untouched form follows `saved`, so an editor can open before the server has answered.
 */
export function useDraft<Values extends object>(key: string, {values, setValues}: Form<Values>, saved: Values): Draft {
    const [restored, setRestored] = useState(() => readDraft(key) !== undefined);
    const unsent = useDrafts(drafts => key in drafts);
    const untouched = useRef(saved);
    const savedHash = hashKey([saved]);

    useEffect(() => {
        if (same(values, saved)) {
            dropDraft(key);
        } else if (same(values, untouched.current)) {
            void setValues(saved);
        } else {
            keepDraft(key, values);
        }
        untouched.current = saved;
        // eslint-disable-next-line react-hooks/exhaustive-deps -- `saved` counts by its content
    }, [key, values, savedHash]);

    return {
        unsent,
        restored: restored && unsent,
        discard() {
            setRestored(false);
            void setValues(saved);
        },
        markSent() {
            setRestored(false);
            untouched.current = values;
            dropDraft(key);
        },
    };
}
