import {appTexts} from '@dailymenu/core/texts/appTexts';
import {withTexts} from '@dailymenu/core/texts/translator';
import {ThemeProvider} from '@rneui/themed/dist/config/ThemeProvider';
import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {translator} from '../services/language';
import {queryClient} from '../services/queryClient';
import {themes} from '../styles/theme';

/** The texts come with the screens: the browser's first file does without them. */
const i18n = withTexts(translator, appTexts);

export function Providers({children}: {children: ReactNode}): ReactNode {
    return (
        <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
                <ThemeProvider theme={useColorScheme() === 'dark' ? themes.dark : themes.light}>
                    {children}
                </ThemeProvider>
            </I18nextProvider>
        </QueryClientProvider>
    );
}
