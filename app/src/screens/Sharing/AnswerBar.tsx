import type {Answer, Invitation} from '@dailymenu/core/api/invitations';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useAnswer} from '../../queries/invitations';
import {confirm} from '../../services/dialog';
import {ifOnline} from '../../services/ifOnline';

/** Both answers; then the one given, and the other to change it. */
export function AnswerBar({lunch: {token, answer: given}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const answering = useAnswer(token);

    async function askAboutNamesake({namesake: name, answer}: Invitation): Promise<void> {
        const question = {
            title: t('sharing.namesake.question'),
            message: t('sharing.namesake.detail', {name}),
            label: t('sharing.namesake.yes'),
            cancelLabel: t('sharing.namesake.no'),
        };
        if (name && answer && (await confirm(question))) {
            answering.mutate({answer, isNamesake: true});
        }
    }

    // The answer given keeps its button's place, so that a double tap does not take it back.
    function half(answer: Answer): ReactNode {
        if (answer !== given) {
            return (
                <Button
                    label={t(`sharing.answer.${answer}`)}
                    variant={answer === 'in' && !given ? 'primary' : 'secondary'}
                    busy={answering.isPending && answering.variables.answer === answer}
                    onPress={ifOnline(() => answering.mutate({answer}, {onSuccess: askAboutNamesake}))}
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
