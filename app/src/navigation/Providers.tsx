import {ThemeProvider} from '@rneui/themed/dist/config/ThemeProvider';
import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {translator} from '../services/language';
import {queryClient} from '../services/queryClient';
import {themes} from '../styles/theme';

export function Providers({children}: {children: ReactNode}): ReactNode {
    return (
        <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={translator}>
                <ThemeProvider theme={useColorScheme() === 'dark' ? themes.dark : themes.light}>
                    {children}
                </ThemeProvider>
            </I18nextProvider>
        </QueryClientProvider>
    );
}
