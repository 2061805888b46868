import type {ReactNode} from 'react';
import {Switch} from 'react-native';
import {palettes, useColors} from '../styles/theme';
import {Row, type RowProps} from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

const THUMB = palettes.light.background;
/** react-native-web has a prop of its own for the thumb of a switch that is on. */
const BROWSER_THUMB = {activeThumbColor: THUMB};
/** Widens the platform's switch to a full target. */
const HIT_SLOP = 12;

export function SwitchRow({value, onChange, ...row}: Props): ReactNode {
    const colors = useColors();
    return (
        <Row
            {...row}
            end={
                <Switch
                    accessibilityLabel={row.title}
                    value={value}
                    onValueChange={onChange}
                    hitSlop={HIT_SLOP}
                    trackColor={{true: colors.primary, false: colors.muted}}
                    thumbColor={THUMB}
                    {...BROWSER_THUMB}
                />
            }
        />
    );
}
