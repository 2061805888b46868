import {directionsUrl, type MapsApp} from '@dailymenu/core/directions';
import type {Position} from '@dailymenu/core/distance';
import {Linking, Platform} from 'react-native';
import {translator} from './language';
import {showToast} from './toast';

const MAPS_APPS: Record<string, MapsApp> = {ios: 'apple', android: 'android'};

export function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast(translator.t('detail.cannotOpen')));
}

export function dial(phone: string): void {
    openUrl(`tel:${phone}`);
}

export function openDirections(to: Position): void {
    openUrl(directionsUrl(to, MAPS_APPS[Platform.OS] ?? 'other'));
}
