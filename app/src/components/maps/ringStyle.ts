import type {Colors} from '@rneui/themed';
import type {Ring} from './types';

/** The two digits after a colour are its opacity. */
export function ringStyle({strong}: Ring, {primary, muted}: Colors): {stroke: string; width: number; fill: string} {
    return strong
        ? {stroke: primary, width: 1.5, fill: `${primary}12`}
        : {stroke: `${muted}66`, width: 1, fill: `${primary}0A`};
}
