import {create} from 'zustand';

export interface Question<Value> {
    title: string;
    message?: string;
    choices: {value: Value; label: string; destructive?: boolean}[];
    /** In place of "Cancel". */
    cancelLabel?: string;
}

export const useDialog = create<{dialog?: Question<unknown> & {answer: (value?: unknown) => void}}>(() => ({}));

export function dismissDialog(): void {
    useDialog.getState().dialog?.answer();
}

/** Asks the user to pick one choice. Gives undefined if they cancel. */
export function choose<const Value>(question: Question<Value>): Promise<Value | undefined> {
    dismissDialog();
    return new Promise(resolve => {
        const answer = (value?: unknown): void => {
            useDialog.setState({dialog: undefined});
            resolve(value as Value | undefined);
        };
        useDialog.setState({dialog: {...question, answer}});
    });
}

/** Asks before one action, which `label` names. */
export async function confirm({
    label,
    destructive,
    ...question
}: Omit<Question<true>, 'choices'> & {label: string; destructive?: boolean}): Promise<boolean> {
    return (await choose({...question, choices: [{value: true, label, destructive}]})) ?? false;
}
