import {Appearance} from 'react-native';
import type {Options} from 'react-native-navigation';
import {translator} from '../services/language';
import {palettes, type ColorName} from '../styles/theme';
import {definitionOf, type ScreenName} from './screens';
import type {Tab} from './tabs';

const TAB_ICONS: Record<Tab, number> = {
    nearby: require('../../assets/icons/nearby.png'),
    match: require('../../assets/icons/match.png'),
    myMenus: require('../../assets/icons/my-menus.png'),
    profile: require('../../assets/icons/profile.png'),
};

/** The system picks between the two, so the bars follow a change of appearance by themselves. */
function themed(name: ColorName): {light: string; dark: string} {
    return {light: palettes.light[name], dark: palettes.dark[name]};
}

export function statusBarOptions(): Options {
    const style = Appearance.getColorScheme() === 'dark' ? 'light' : 'dark';
    return {statusBar: {style, backgroundColor: themed('background')}};
}

export function defaultOptions(): Options {
    return {
        ...statusBarOptions(),
        layout: {orientation: ['portrait'], componentBackgroundColor: themed('background')},
        navigationBar: {backgroundColor: themed('background')},
        topBar: {
            background: {color: themed('background')},
            title: {color: themed('text')},
            backButton: {color: themed('primary'), showTitle: false, testID: 'back'},
            rightButtonColor: themed('primary'),
            elevation: 0,
        },
        bottomTabs: {
            backgroundColor: themed('background'),
            titleDisplayMode: 'alwaysShow',
            tabsAttachMode: 'onSwitchToTab',
        },
        bottomTab: {
            iconColor: themed('muted'),
            textColor: themed('muted'),
            selectedIconColor: themed('primary'),
            selectedTextColor: themed('primary'),
        },
    };
}

export function tabOptions(tab: Tab): Options {
    return {bottomTab: {text: translator.t(`common.tabs.${tab}`), icon: TAB_ICONS[tab], testID: `tab-${tab}`}};
}

export function screenOptions(name: ScreenName): Options {
    const {title, topBar = true} = definitionOf(name);
    return {topBar: {visible: topBar, title: {text: translator.t(title)}}};
}
