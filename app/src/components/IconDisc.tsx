import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../styles/theme';
import {Icon, type IconName} from './Icon';

/** The picture at the head of an empty state or a step. */
export function IconDisc({name}: {name: IconName}): ReactNode {
    return (
        <View style={useStyles().disc}>
            <Icon name={name} size={26} color="primary" />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    disc: {
        width: 64,
        height: 64,
        borderRadius: 32,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.primaryTint,
    },
}));
