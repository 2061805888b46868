import type {ComponentProps, ReactNode} from 'react';
import {makeStyles} from '../../styles/theme';
import {IconButton} from '../IconButton';

/** A round button that stands out from any map. */
export function MapButton(props: ComponentProps<typeof IconButton>): ReactNode {
    return <IconButton size={16} style={useStyles().button} {...props} />;
}

const useStyles = makeStyles(({colors}) => ({
    button: {backgroundColor: colors.background, borderWidth: 1, borderColor: colors.divider},
}));
