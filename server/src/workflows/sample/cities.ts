/** Phone prefixes are from the ranges that ARCEP reserves for fiction. */
export const SAMPLE_CITIES = [
    {name: 'Paris', lat: 48.8534, lon: 2.3488, phonePrefix: '+3319900', restaurants: 180},
    {name: 'Lyon', lat: 45.764, lon: 4.8357, phonePrefix: '+3346571', restaurants: 100},
    {name: 'Toulouse', lat: 43.6043, lon: 1.4437, phonePrefix: '+3353649', restaurants: 70},
    {name: 'Nantes', lat: 47.2172, lon: -1.5534, phonePrefix: '+3326191', restaurants: 70},
];

export type SampleCity = (typeof SAMPLE_CITIES)[number];
