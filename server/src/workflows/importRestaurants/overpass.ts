import {isObject, type JsonObject} from '../../inputFiles/jsonFile';

const asPoint = ({lat, lon}: JsonObject): unknown[] => [lon, lat];

/**
 * Gives Overpass's elements a GeoJSON geometry. An outline comes with its `center`, with its `bounds`, or with the ids
 * of bare nodes that stand elsewhere in the file.
 */
export class OverpassGeometries {
    private readonly bareNodes = new Map<unknown, unknown[]>();

    /** Takes note of an element that only serves to draw another, and says whether it is one. */
    keepIfBare(element: JsonObject): boolean {
        const isBare = ['node', 'way'].includes(element.type as string) && !('tags' in element || 'name' in element);
        if (isBare && element.type === 'node') {
            this.bareNodes.set(element.id, asPoint(element));
        }
        return isBare;
    }

    /** Undefined for what is no outline. One that is drawn by its nodes needs the whole file to have been read. */
    of({center, bounds, nodes}: JsonObject): unknown {
        if (isObject(center)) {
            return {type: 'Point', coordinates: asPoint(center)};
        }
        if (isObject(bounds)) {
            const {minlat, minlon, maxlat, maxlon} = bounds;
            return {
                type: 'MultiPoint',
                coordinates: [
                    [minlon, minlat],
                    [maxlon, maxlat],
                ],
            };
        }
        const corners = Array.isArray(nodes)
            ? [...new Set(nodes)].map(id => this.bareNodes.get(id)).filter(Boolean)
            : [];
        return corners.length > 0 ? {type: 'MultiPoint', coordinates: corners} : undefined;
    }
}
