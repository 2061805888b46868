import {hashKey} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {changedFields, followSaved} from '../../components/forms/changedFields';
import type {Form} from '../../components/forms/useForm';
import {dropDraft, keepDraft, readDraft, useDrafts} from './drafts';

export interface Draft<Values> {
    /** Whether the form holds changes that the server has not. */
    unsent: boolean;
    /** Whether those changes were there when the editor opened. */
    restored: boolean;
    /** Goes up at each Discard, for the fields that hold state of their own. */
    discards: number;
    discard(): void;
    /** Once the server has these values. */
    markSent(sent: Values): void;
}

const isEmpty = (changes: object): boolean => Object.keys(changes).length === 0;

/**
 * Keeps a form's changed fields on the device as they are typed; start the form from `{...saved, ...readDraft(key)}`.
 * The other fields follow `saved`, so an editor can open before the server has answered, and shows what another device
 * has changed.
 */
export function useDraft<Values extends object>(key: string, form: Form<Values>, saved: Values): Draft<Values> {
    const [restored, setRestored] = useState(() => readDraft(key) !== undefined);
    const [discards, setDiscards] = useState(0);
    const unsent = useDrafts(drafts => key in drafts);
    const base = useRef(saved);
    const savedHash = hashKey([saved]);
    const {values} = form;

    useEffect(() => {
        const changes = changedFields(followSaved(form, base.current, saved), saved);
        base.current = saved;
        if (isEmpty(changes)) {
            dropDraft(key);
            setRestored(false);
        } else {
            keepDraft(key, changes);
        }
        // eslint-disable-next-line react-hooks/exhaustive-deps -- `saved` counts by its content
    }, [key, values, savedHash]);

    return {
        unsent,
        restored: restored && unsent,
        discards,
        discard() {
            setDiscards(count => count + 1);
            form.resetForm({values: saved});
        },
        markSent(sent) {
            setRestored(false);
            base.current = sent;
            dropDraft(key);
        },
    };
}
