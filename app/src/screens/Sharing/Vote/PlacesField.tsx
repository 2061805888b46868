import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {useFormField} from '../../../components/forms/useFormField';
import {IconButton} from '../../../components/IconButton';
import {removeFromShortlist, type Place} from '../../../components/sharing/shortlist';
import {Text} from '../../../components/Text';
import {useNavigation} from '../../../navigation/useNavigation';
import {publishedMenuOn} from '../../../queries/lunchPlaces';
import type {KnownRestaurant} from '../../../queries/restaurant';
import {ifOnline} from '../../../services/ifOnline';
import {makeStyles} from '../../../styles/theme';
import {PlaceSummary} from '../PlaceSummary';

export interface GatheredPlace extends Place {
    /** Null once it is hidden or closed; undefined until the server has said. */
    known: KnownRestaurant | null | undefined;
}

/** The shortlist with each place's menu on `date`. It shows the errors of the form's `restaurantIds`. */
export function PlacesField({places, date}: {places: GatheredPlace[]; date: string}): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const {error} = useFormField('restaurantIds');
    const tooFew = t('vote.form.tooFew', VOTE_OPTIONS);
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
                                {known === null ? t('detail.unavailable.title') : name}
                            </Text>
                        )}
                        <IconButton
                            icon="xmark"
                            size={16}
                            color="muted"
                            label={t('vote.removeNamed', {name})}
                            onPress={() => removeFromShortlist(id)}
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
