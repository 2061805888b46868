import type {Position} from './distance';

const DIRECTIONS = {
    apple: (position: string) => `https://maps.apple.com/?daddr=${position}&dirflg=w`,
    android: (position: string) => `geo:0,0?q=${position}`,
    other: (position: string) => `https://www.openstreetmap.org/directions?to=${position}`,
};

export type MapsApp = keyof typeof DIRECTIONS;

/** By position, since an imported address may be no more than a town. */
export function directionsUrl({lat, lon}: Position, mapsApp: MapsApp): string {
    return DIRECTIONS[mapsApp](`${lat.toFixed(6)},${lon.toFixed(6)}`);
}
