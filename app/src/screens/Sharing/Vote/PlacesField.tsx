import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {useFormField} from '../../../components/forms/useFormField';
import {IconButton} from '../../../components/IconButton';
import {addToShortlist, removeFromShortlist} from '../../../components/sharing/shortlist';
import type {GatheredPlace} from '../../../components/sharing/useGatheredPlaces';
import {Text} from '../../../components/Text';
import {useUndoOffer} from '../../../components/useUndoOffer';
import {useNavigation} from '../../../navigation/useNavigation';
import {publishedMenuOn} from '../../../queries/lunchPlaces';
import {ifOnline} from '../../../services/ifOnline';
import {makeStyles} from '../../../styles/theme';
import {PlaceSummary} from '../PlaceSummary';

/** The shortlist with each place's menu on `date`. It shows the errors of the form's `restaurantIds`. */
export function PlacesField({places, date}: {places: GatheredPlace[]; date: string}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const {error} = useFormField('restaurantIds');
    const tooFew = t('vote.form.tooFew', VOTE_OPTIONS);
    const offerUndo = useUndoOffer();

    function remove(id: string, name: string): void {
        removeFromShortlist(id);
        offerUndo(t('vote.removed', {name}), () => addToShortlist({id, name}));
    }

    return (
        <FieldFrame
            label={t('vote.form.places')}
            error={error && tooFew}
            hint={places.length < VOTE_OPTIONS.min ? tooFew : undefined}>
            <View>
                {places.map(({id, name, known}) => (
                    <View key={id} style={styles.place}>
                        {known ? (
                            <PlaceSummary
                                restaurant={known.restaurant}
                                menu={publishedMenuOn(known, date)}
                                date={date}
                            />
                        ) : (
                            <Text color="muted" style={styles.unknown}>
                                {name}
                            </Text>
                        )}
                        <IconButton
                            icon="xmark"
                            size={16}
                            color="muted"
                            label={t('vote.removeNamed', {name})}
                            onPress={() => remove(id, name)}
                            style={styles.remove}
                        />
                    </View>
                ))}
            </View>
            {places.length < VOTE_OPTIONS.max && (
                <Button
                    variant="secondary"
                    icon="plus"
                    label={t('vote.add')}
                    onPress={ifOnline(() => navigation.push('Sharing/AddToShortlist', {date}))}
                />
            )}
        </FieldFrame>
    );
}

const useStyles = makeStyles(({colors}) => ({
    place: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 8,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.divider,
    },
    unknown: {flex: 1},
    remove: {marginRight: -12},
}));
