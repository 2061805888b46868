import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, View} from 'react-native';
import {dismissDialog, useDialog} from '../services/dialog';
import {makeStyles} from '../styles/theme';
import {Button} from './Button';
import {Text} from './Text';

export function DialogHost(): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {dialog} = useDialog();
    if (!dialog) {
        return null;
    }
    return (
        <Modal transparent statusBarTranslucent aria-label={dialog.title} onRequestClose={dismissDialog}>
            <View style={styles.backdrop}>
                <ScrollView testID="dialog" style={styles.dialog} contentContainerStyle={styles.content}>
                    <Text variant="dish" heading={2}>
                        {dialog.title}
                    </Text>
                    {dialog.message ? <Text color="muted">{dialog.message}</Text> : null}
                    <View style={styles.choices}>
                        {dialog.choices.map(({value, label, destructive}) => (
                            <Button
                                key={label}
                                label={label}
                                variant={destructive ? 'destructive' : 'secondary'}
                                onPress={() => dialog.answer(value)}
                            />
                        ))}
                        <Button
                            variant="plain"
                            label={dialog.cancelLabel ?? t('common.cancel')}
                            onPress={dismissDialog}
                        />
                    </View>
                </ScrollView>
            </View>
        </Modal>
    );
}

const useStyles = makeStyles(({colors}) => ({
    backdrop: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, backgroundColor: '#00000099'},
    dialog: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 360,
        borderRadius: 16,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.background,
    },
    content: {padding: 20, paddingBottom: 12, gap: 8},
    choices: {gap: 8, marginTop: 12},
}));
