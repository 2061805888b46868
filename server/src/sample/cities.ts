export const SAMPLE_CITIES = [
    {name: 'Paris', lat: 48.8534, lon: 2.3488},
    {name: 'Lyon', lat: 45.764, lon: 4.8357},
    {name: 'Marseille', lat: 43.297, lon: 5.3811},
    {name: 'Nantes', lat: 47.2172, lon: -1.5534},
];
