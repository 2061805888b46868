import type {Answer, Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useAnswer} from '../../queries/invitations';
import {choose} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';

interface Props {
    lunch: Invitation;
    /** During a vote, the options that are ticked. */
    votes?: string[];
}

/** Both answers; then the one given, and the other to change it. */
export function AnswerBar({lunch: {token, answer: given}, votes}: Props): ReactNode {
    const {t} = useTranslation();
    const answering = useAnswer(token);
    const labels = {
        in: t(votes ? (votes.length > 0 ? 'vote.withThese' : 'vote.any') : 'sharing.answer.in'),
        out: t('sharing.answer.out'),
    };

    async function askAboutNamesakes({namesakes, answer}: Invitation): Promise<void> {
        if (!answer || namesakes.length === 0) {
            return;
        }
        const namesakeId = await choose({
            title: t('sharing.namesake.question'),
            message: t('sharing.namesake.detail', {count: namesakes.length, name: namesakes[0]?.name}),
            choices: namesakes.map(({id, name}) => ({
                value: id,
                label: t('sharing.namesake.yes', {count: namesakes.length, name}),
            })),
            cancelLabel: t('sharing.namesake.no'),
        });
        if (namesakeId) {
            answering.mutate({answer, namesakeId});
        }
    }

    function send(answer: Answer): void {
        answering.mutate({answer, votes: answer === 'in' ? votes : undefined}, {onSuccess: askAboutNamesakes});
    }

    // The answer given keeps its button's place, so that a double tap does not take it back.
    function half(answer: Answer): ReactNode {
        if (answer !== given) {
            return (
                <Button
                    label={labels[answer]}
                    variant={answer === 'in' && !given ? 'primary' : 'secondary'}
                    busy={answering.isPending && answering.variables.answer === answer}
                    onPress={ifOnline(() => send(answer))}
                    style={styles.half}
                />
            );
        }
        const color = answer === 'in' ? 'success' : 'muted';
        return (
            <View style={[styles.half, styles.given]}>
                <Icon name={answer === 'in' ? 'circle-check' : 'circle-xmark'} color={color} />
                <Text role="alert" variant="title" color={color} style={styles.label}>
                    {t(`sharing.answered.${answer}`)}
                </Text>
            </View>
        );
    }

    return (
        <View style={styles.bar}>
            {half('out')}
            {half('in')}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: 8},
    half: {flex: 1, paddingHorizontal: 8},
    given: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8},
    label: {flexShrink: 1},
});
