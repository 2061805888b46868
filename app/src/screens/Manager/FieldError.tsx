import type {ReactNode} from 'react';
import {Text} from '../../components/Text';

/** For a control that has no FieldFrame around it. */
export function FieldError({message}: {message: string | undefined}): ReactNode {
    return message ? (
        <Text role="alert" variant="subtitle" color="error">
            {message}
        </Text>
    ) : null;
}
