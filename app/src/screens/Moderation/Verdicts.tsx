import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import type {QueueAction} from '../../queries/moderation';

export interface VerdictProps {
    underWay: QueueAction | false;
    onAction: (action: QueueAction) => void;
}

interface Props extends VerdictProps {
    /** The restaurant's, for a screen reader. */
    name: string;
    actions: (QueueAction | false)[];
}

const DESTRUCTIVE: QueueAction[] = ['hide', 'suspend'];

/** The buttons at the foot of a report or a claim. */
export function Verdicts({name, actions, underWay, onAction}: Props): ReactNode {
    const {t} = useTranslation();
    return (
        <View style={styles.actions}>
            {actions
                .filter(action => action !== false)
                .map(action => {
                    const label = t(`moderation.actions.${action}`);
                    return (
                        <Button
                            key={action}
                            variant={
                                DESTRUCTIVE.includes(action)
                                    ? 'destructive'
                                    : action === 'approve'
                                      ? 'primary'
                                      : 'secondary'
                            }
                            label={label}
                            aria-label={t('moderation.actionOn', {action: label, name})}
                            busy={underWay === action}
                            onPress={() => onAction(action)}
                            style={styles.action}
                        />
                    );
                })}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    action: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: 8},
});
