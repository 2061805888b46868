import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import type {SuggestionTotals} from '../../queries/discovery';
import {GUTTER, makeStyles} from '../../styles/theme';
import {useCriteriaLabels} from '../Nearby/useCriteriaLabels';

export function Progress({places, discovered, radiusKm}: SuggestionTotals['progress'] & {radiusKm: number}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const sentence = t('discovery.progress', {discovered, places, radius: useCriteriaLabels().radius(radiusKm)});
    return (
        <View style={styles.header}>
            <Text variant="title">{sentence}</Text>
            <View
                accessible
                role="progressbar"
                aria-label={t('discovery.discovered')}
                aria-valuemin={0}
                aria-valuemax={places}
                aria-valuenow={discovered}
                style={styles.track}>
                {discovered > 0 && <View style={[styles.bar, {width: `${(100 * discovered) / places}%`}]} />}
            </View>
        </View>
    );
}

const THICKNESS = 8;

const useStyles = makeStyles(({colors}) => ({
    header: {gap: 10, padding: GUTTER, backgroundColor: colors.canvas},
    track: {height: THICKNESS, borderRadius: THICKNESS / 2, backgroundColor: colors.divider},
    bar: {flex: 1, minWidth: THICKNESS, borderRadius: THICKNESS / 2, backgroundColor: colors.info},
}));
