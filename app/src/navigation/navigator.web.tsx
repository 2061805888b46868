import {createRoot} from 'react-dom/client';
import {BrowserApp} from './browser/BrowserApp';
import {commands, followHistory} from './browser/stacks';
import {Providers} from './Providers';
import type {Navigator} from './types';

export const navigator: Navigator = {
    ...commands,
    start(launch) {
        followHistory();
        createRoot(document.getElementById('app') as HTMLElement).render(
            <Providers>
                <BrowserApp />
            </Providers>,
        );
        void launch();
    },
};
