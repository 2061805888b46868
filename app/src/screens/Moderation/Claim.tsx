import {claimInputSchema, type Claim as ClaimSent} from '@dailymenu/core/api/moderation';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {formatAddress} from '@dailymenu/core/texts/address';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/forms/FormScreen';
import {KeptTextField} from '../../components/forms/KeptTextField';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {RestaurantLine} from '../../components/menus/RestaurantLine';
import {QueryState} from '../../components/QueryState';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {fileClaim, useClaim} from '../../queries/moderation';
import {useRestaurant} from '../../queries/restaurant';
import {useLanguage} from '../../services/language';
import {useUser} from '../../services/session';
import {RestaurantState} from '../Restaurant/RestaurantState';

function ClaimForm({restaurant, earlier}: {restaurant: Restaurant; earlier: ClaimSent | null}): ReactNode {
    const {t} = useTranslation();
    const language = useLanguage();
    const unsent = unsentText('claim', restaurant.id);
    const form = useForm({
        schema: claimInputSchema,
        initialValues: {message: unsent.read() ?? ''},
        async onSubmit({message}) {
            await fileClaim(restaurant.id, message);
            unsent.forget();
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('moderation.claim.send')}>
            {earlier?.status === 'declined' && <Banner tone="warning" message={t('moderation.claim.declined')} />}
            <View style={styles.restaurant}>
                <RestaurantLine
                    restaurant={restaurant}
                    size={44}
                    detail={formatAddress(restaurant.address, language)}
                />
            </View>
            <Text>{t('moderation.claim.intro')}</Text>
            <KeptTextField
                name="message"
                label={t('moderation.claim.message')}
                hint={t('moderation.claim.hint')}
                unsent={unsent}
            />
        </FormScreen>
    );
}

function Waiting({name}: {name: string}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            icon="hourglass-half"
            title={t('moderation.claim.sent')}
            message={t('moderation.claim.waiting', {name})}>
            <Button variant="secondary" label={t('common.goBack')} onPress={navigation.back} />
        </EmptyState>
    );
}

/** A claim from its writing to its answer. Once the restaurant is the user's, its editor takes this screen's place. */
export default function Claim({id}: {id: string}): ReactNode {
    const navigation = useNavigation();
    const isVisible = useScreenVisible();
    const [restaurantQuery, claimQuery] = [useRestaurant(id), useClaim(id)];
    const isOwn = useUser().id === restaurantQuery.data?.restaurant.ownerId;

    useEffect(() => {
        if (isOwn && isVisible) {
            navigation.replace('Manager/Restaurant', {id});
        }
    }, [id, isOwn, isVisible, navigation]);

    return isOwn ? (
        <Skeleton />
    ) : (
        <RestaurantState query={restaurantQuery}>
            {({restaurant}) => (
                <QueryState query={claimQuery}>
                    {claim =>
                        claim?.status === 'pending' ? (
                            <Waiting name={restaurant.name} />
                        ) : (
                            <ClaimForm restaurant={restaurant} earlier={claim} />
                        )
                    }
                </QueryState>
            )}
        </RestaurantState>
    );
}

const styles = StyleSheet.create({restaurant: {flexDirection: 'row', alignItems: 'center', gap: 12}});
