import {useEffect, type ReactNode} from 'react';
import {loadScreen} from '../../navigation/screens';
import {useSearch} from '../../queries/search';
import {Results} from './Results';

export default function List(): ReactNode {
    const search = useSearch();
    useEffect(() => {
        // Fetched ahead, so that the browser can open it offline.
        loadScreen('Nearby/Filters').catch(() => undefined);
    }, []);
    return search && <Results search={search} />;
}
