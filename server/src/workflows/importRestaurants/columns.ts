import type {CsvLayout} from '../../inputFiles/csvHeader';

const tagged = (key: string): string[] => [`addr:${key}`, `contact:${key}`];

/** What a spreadsheet's columns, or a feature's properties, may be called. */
export const COLUMNS = {
    name: [
        'name',
        'nom',
        'restaurant name',
        'nom du restaurant',
        'nom restaurant',
        "nom de l'établissement",
        'enseigne',
        'restaurant',
        'établissement',
        'name:fr',
        /^(nom|name|libelle)(du|de|dela|del)?(etablissement|restaurant|commerce|commercial|offre|lieu|poi|structure)$/,
        'raison sociale',
        'dénomination',
        'SyndicObjectName',
        'titre',
        'title',
        'libellé',
    ],
    lat: ['latitude', 'lat', /latitude|^ylat|^latwgs/, 'y'],
    lon: ['longitude', 'lon', 'lng', 'long', /longitude|^xlon|^long?wgs/, 'x'],
    position: ['coordinates', 'coordonnées', 'coordonnées GPS', 'GPS', 'position', 'geo point', 'geo point 2d'],
    address: ['address', 'adresse', 'adresse postale', 'adresse complète', 'street address', 'addr:full', 'adresse 1'],
    houseNumber: [...tagged('housenumber'), 'housenumber', 'house number', 'numéro de voie', 'numéro de rue', 'numéro'],
    street: [...tagged('street'), 'street', 'rue', 'voie', 'nom de la voie', 'addr:place', 'lieu-dit'],
    postcode: [...tagged('postcode'), 'postcode', 'postal code', 'zip', 'zip code', 'code postal', 'CP'],
    town: [
        ...tagged('city'),
        'city',
        'town',
        'ville',
        'commune',
        /^nom(dela)?com(mune)?$|namecom$|^comnom$/,
        'localité',
        'lieu',
    ],
    phone: ['phone', 'contact:phone', 'téléphone', 'tél', 'phone number', 'numéro de téléphone', 'contact:mobile'],
    cuisines: ['cuisine', 'cuisines', 'type de cuisine', 'spécialité', 'spécialités'],
    atmospheres: ['atmosphere', 'atmospheres', 'ambiance', 'ambiances'],
    terrace: ['outdoor_seating', 'terrace', 'terrasse'],
    priceBand: ['price band', 'priceBand', 'gamme de prix'],
    lunchMinutes: ['lunch minutes', 'avgLunchMinutes', 'duration', 'durée', 'durée du déjeuner', 'durée du repas'],
    lunchOpen: ['lunch open', 'lunchOpen', 'opens', 'ouverture', 'ouverture midi', "heure d'ouverture"],
    lunchClose: ['lunch close', 'lunchClose', 'closes', 'fermeture', 'fermeture midi', 'heure de fermeture'],
    lunchHours: ['lunch hours', 'horaires midi', 'horaires du midi', 'horaires du déjeuner'],
    openingHours: ['opening_hours', 'hours', 'horaires', "horaires d'ouverture"],
    mealVouchers: [
        'payment:meal_voucher',
        /^payment(mealvouchers|ticketrestaurant|titrerestaurant)$/,
        /^payment(mealvoucher.+|chequedejeuner|swile|edenred|pluxee|bimpli)$/,
        /^(titres?|tickets?)restaurants?$/,
        'meal vouchers',
    ],
    takeaway: ['takeaway', 'à emporter', 'vente à emporter'],
    wheelchair: ['wheelchair', 'accès PMR', 'accessible PMR', 'PMR'],
    lunch: ['lunch'],
    access: ['access'],
    amenity: ['amenity'],
    formerAmenity: ['disused:amenity', /^(abandoned|was|closed|demolished|removed|razed)amenity$/],
    disused: ['disused', 'abandoned'],
    osmId: ['full_id', 'osm_url', 'meta_osm_url', 'osm_id', 'id'],
    osmType: ['osm_type', 'type'],
    osmWayId: ['osm_way_id'],
} as const;

export type Column = keyof typeof COLUMNS;
export type Cells = Record<Column, string>;

/** Far beyond any valid value. It bounds the time that a cell takes to match. */
export const MAX_CELL_LENGTH = 1000;

/** Empty, or one of the ways to write that nothing is known. */
export function isBlank(cell: string): boolean {
    return /^(-*|#?n\/a|n\.?c\.?|null|nan)$/i.test(cell);
}

/** A position is known by its looks too, under any title. */
export const CSV_LAYOUT: CsvLayout<Column> = {columns: COLUMNS, needs: [['name']]};
