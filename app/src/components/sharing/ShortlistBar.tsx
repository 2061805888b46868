import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {ifOnline} from '../../services/ifOnline';
import {keepToastsAbove, offerUndo} from '../../services/toast';
import {GUTTER, LIMITED_SCALE, makeStyles, TARGET} from '../../styles/theme';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {clearShortlist, setShortlist, useShortlist} from './shortlist';
import {useGatheredPlaces} from './useGatheredPlaces';

/**
 * At the foot of a screen while places are being gathered; otherwise it takes no room. `inScreen` says that it is a
 * Screen's notice, which keeps toasts off it already.
 */
export function ShortlistBar({inScreen}: {inScreen?: boolean}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const shortlist = useShortlist();
    const {places} = useGatheredPlaces();
    const [height, setHeight] = useState(0);
    const liftsToasts = useScreenVisible() && places.length > 0 && !inScreen;
    useEffect(() => (liftsToasts ? keepToastsAbove(height) : undefined), [liftsToasts, height]);

    function clear(): void {
        clearShortlist();
        offerUndo(t('vote.shortlist.cleared'), () => setShortlist(shortlist));
    }

    return (
        places.length > 0 && (
            <View style={styles.bar} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
                <IconButton icon="xmark" size={16} color="muted" label={t('vote.shortlist.clear')} onPress={clear} />
                <View style={styles.texts}>
                    <Text role="status" variant="title" maxFontSizeMultiplier={LIMITED_SCALE}>
                        {t('vote.shortlist.count', {count: places.length})}
                    </Text>
                    <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={LIMITED_SCALE}>
                        {places.map(({name}) => name).join(', ')}
                    </Text>
                </View>
                <Button
                    label={t('vote.shortlist.next')}
                    onPress={ifOnline(() => navigation.push('Sharing/NewVote'))}
                    style={styles.next}
                />
            </View>
        )
    );
}

const useStyles = makeStyles(({colors}) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: GUTTER,
        paddingVertical: 6,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
        backgroundColor: colors.primaryTint,
    },
    texts: {flex: 1, marginRight: 8},
    next: {minHeight: TARGET, maxWidth: '45%', paddingHorizontal: 12},
}));
