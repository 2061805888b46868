import type {Colors} from '@rneui/themed';
// The package's index would bring every one of its components into the first bundle.
import {createTheme, useTheme} from '@rneui/themed/dist/config/ThemeProvider';
import {StyleSheet, type TextStyle} from 'react-native';

const light = {
    background: '#FFFFFF',
    canvas: '#F1F2F5',
    fill: '#ECEEF2',
    divider: '#D9DCE2',
    text: '#14171C',
    muted: '#565E6B',
    primary: '#0B57D0',
    onPrimary: '#FFFFFF',
    primaryTint: '#E3ECFC',
    error: '#BA1A28',
    errorTint: '#FCE8EA',
    warning: '#7A4A00',
    warningTint: '#FFF1CC',
    info: '#08585F',
    infoTint: '#D9F2F3',
    success: '#17692F',
    successTint: '#DFF3E4',
    favourite: '#BD6F00',
    meat: '#A3391B',
    fish: '#14609E',
    vegetarian: '#17692F',
};
type Palette = typeof light;

const dark: Palette = {
    background: '#121417',
    canvas: '#000000',
    fill: '#262A31',
    divider: '#30353D',
    text: '#F2F4F7',
    muted: '#A6AEBB',
    primary: '#8AB4FF',
    onPrimary: '#06214F',
    primaryTint: '#1A2A47',
    error: '#FF8F98',
    errorTint: '#3D1418',
    warning: '#FFCF70',
    warningTint: '#392A06',
    info: '#86DCE2',
    infoTint: '#0A2F33',
    success: '#86D99D',
    successTint: '#10301A',
    favourite: '#FFCF70',
    meat: '#F5A58C',
    fish: '#8FC6F5',
    vegetarian: '#86D99D',
};

declare module '@rneui/themed' {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface Colors extends Readonly<Palette> {}
}

export type ColorName = keyof Palette;
/** The colours that have a tint to stand on. */
export type Tone = 'primary' | 'error' | 'warning' | 'info' | 'success';

export const palettes = {light, dark};

export const themes = {
    light: createTheme({mode: 'light', lightColors: light}),
    dark: createTheme({mode: 'dark', darkColors: dark}),
};

export const typography = {
    headline: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
    dish: {fontSize: 18, lineHeight: 24, fontWeight: '700', fontVariant: ['tabular-nums']},
    title: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
    body: {fontSize: 16, lineHeight: 22},
    subtitle: {fontSize: 14, lineHeight: 20},
    caption: {fontSize: 13, lineHeight: 18},
} satisfies Record<string, TextStyle>;

/** How far headlines and pinned controls follow the phone's text size. Beyond it their words would break. */
export const LIMITED_SCALE = 1.5;

export const GUTTER = 16;
export const RADIUS = 10;
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** From this text scale up, a card makes room for its texts. */
export const LARGE_TEXT = 1.2;
export const COLUMN_WIDTH = 560;

/** A hook for styles that follow the theme. They are compiled once, where @rneui's own does so for each instance. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    describe: (theme: {colors: Colors}) => Styles,
): () => Styles {
    const byMode: Partial<Record<keyof typeof themes, Styles>> = {};
    const stylesOf = ({mode, colors}: ReturnType<typeof useTheme>['theme']): Styles =>
        (byMode[mode] ??= StyleSheet.create(describe({colors})));
    return function useStyles() {
        return stylesOf(useTheme().theme);
    };
}

export function useColors(): Colors {
    return useTheme().theme.colors;
}
