import type {Invitation} from '@dailymenu/core/api/invitations';
import {VOTE_OPTIONS} from '@dailymenu/core/lunches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {idOf} from '../../../queries/answers';
import {useChangeLunch, useChangeOptions} from '../../../queries/invitations';
import {ifOnline} from '../../../services/ifOnline';
import {LIMITED_SCALE, TARGET} from '../../../styles/theme';
import {shareInvitation} from '../shareInvitation';
import {standingOf, type VoteOption} from './standing';

interface OptionProps {
    lunch: Invitation;
    option: VoteOption;
    offerUndo: (message: string, undo: () => void) => void;
}

/** Under an option: take it out of the vote, or end the vote on it. */
export function OptionControls({lunch, option, offerUndo}: OptionProps): ReactNode {
    const {t} = useTranslation();
    const choosing = useChangeLunch(lunch.token);
    const changing = useChangeOptions(lunch.token);
    const {id, name} = option.restaurant;

    function remove(): void {
        const place = lunch.options.indexOf(option);
        const putBack = (): void => changing.mutate(ids => [...ids.slice(0, place), id, ...ids.slice(place)]);
        // This option is off the screen by the time of the answer, when a callback given to `mutate` would not run.
        changing
            .mutateAsync(ids => ids.filter(other => other !== id))
            .then(
                () => offerUndo(t('vote.removed', {name}), putBack),
                () => undefined,
            );
    }

    return (
        <>
            {lunch.options.length > VOTE_OPTIONS.min && (
                <IconButton
                    icon="trash-can"
                    size={16}
                    color="muted"
                    label={t('vote.removeNamed', {name})}
                    onPress={ifOnline(remove)}
                />
            )}
            <Button
                variant="plain"
                label={t('vote.choose')}
                aria-label={t('vote.chooseNamed', {name})}
                busy={choosing.isPending}
                onPress={ifOnline(() => choosing.mutate({restaurantId: id}))}
                style={styles.choose}
            />
        </>
    );
}

/** Share again and, once somebody has voted, confirm the leader. */
export function ConfirmBar({lunch}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const confirming = useChangeLunch(lunch.token);
    const leader = lunch.options.find(option => idOf(option) === lunch.leaderId);
    return (
        <>
            {leader && (
                <Text role="status" variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={LIMITED_SCALE}>
                    <Text
                        variant="subtitle"
                        color="success"
                        maxFontSizeMultiplier={LIMITED_SCALE}
                        style={styles.strong}>
                        {t(`vote.${standingOf(lunch, leader) ?? 'leading'}`)}
                    </Text>
                    {` · ${leader.restaurant.name}`}
                </Text>
            )}
            <View style={styles.bar}>
                <Button
                    label={t('sharing.shareAgain')}
                    variant={leader ? 'secondary' : 'primary'}
                    onPress={() => shareInvitation(lunch)}
                    style={styles.half}
                />
                {/* It keeps its room from the start, so that the first vote does not slide it under a thumb. */}
                <Button
                    label={t('vote.confirm')}
                    aria-label={leader && t('vote.confirmNamed', {name: leader.restaurant.name})}
                    variant={leader ? 'primary' : 'secondary'}
                    disabled={!leader}
                    busy={confirming.isPending}
                    onPress={ifOnline(() => confirming.mutate({restaurantId: leader?.restaurant.id}))}
                    style={styles.half}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    choose: {minHeight: TARGET, paddingHorizontal: 12},
    strong: {fontWeight: '600'},
    bar: {flexDirection: 'row', gap: 8},
    half: {flex: 1, paddingHorizontal: 8},
});
