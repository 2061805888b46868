import {codeField, MAX_CODE_TRIES} from '@dailymenu/core/api/accounts';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {abandonCode, requestCode, signInWithCode, useCodeRequest} from '../../queries/account';
import {showToast} from '../../services/toast';
import {StepHeader} from './StepHeader';
import {useAndroidBack} from './useAndroidBack';
import {useCodeSource} from './useCodeSource';

const schema = z.object({code: codeField});

export default function Code(): ReactNode {
    const {t} = useTranslation();
    const [{email}] = useState(useCodeRequest.getState);
    const isUsedUp = useCodeRequest(request => request.wrongTries >= MAX_CODE_TRIES);
    const source = useCodeSource();
    const form = useForm({
        schema,
        initialValues: {code: ''},
        fieldOf: {wrongCode: 'code'},
        onSubmit: ({code}) => signInWithCode(email, code),
    });
    const resend = useMutation({
        mutationFn: () => requestCode(email),
        onSuccess() {
            form.resetForm();
            showToast(t('signIn.resent'));
        },
    });
    useAndroidBack(abandonCode);
    return (
        <FormScreen form={form} submitLabel={t('signIn.title')}>
            <StepHeader
                icon={source === 'mail' ? 'envelope-open-text' : 'terminal'}
                title={t('signIn.codeTitle')}
                message={t(`signIn.codeSent.${source}`, {email})}
            />
            <TextField
                name="code"
                label={t('signIn.code')}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                submits
                style={styles.code}
            />
            {isUsedUp && <Banner tone="warning" message={t('signIn.usedUp')} />}
            <View>
                <Button
                    variant={isUsedUp ? 'secondary' : 'plain'}
                    label={t('signIn.resend')}
                    busy={resend.isPending}
                    onPress={() => resend.mutate()}
                />
                <Button variant="plain" label={t('signIn.otherAddress')} onPress={abandonCode} />
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({code: {fontSize: 24, fontWeight: '700', letterSpacing: 8, textAlign: 'center'}});
