import {emailField} from '@dailymenu/core/api/accounts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {Banner} from '../../components/Banner';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {SampleBanner} from '../../components/SampleBanner';
import {startSignIn, useCodeRequest} from '../../queries/account';
import {useSession} from '../../services/session';
import {GUTTER} from '../../styles/theme';
import {WaitingLinkBanner} from '../Sharing/WaitingLinkBanner';
import {PasskeyButton} from './PasskeyButton';
import {useCodeSource} from './useCodeSource';
import {Welcome} from './Welcome';

const schema = z.object({email: emailField});

export default function Email(): ReactNode {
    const {t} = useTranslation();
    const ending = useSession(state => state.ending);
    const source = useCodeSource();
    const form = useForm({
        schema,
        initialValues: {email: useCodeRequest(request => request.email)},
        onSubmit: ({email}) => startSignIn(email),
    });
    return (
        <FormScreen form={form} submitLabel={t('common.continue')} padded={false} footer={<PasskeyButton />}>
            <Welcome />
            <SampleBanner />
            <WaitingLinkBanner />
            {ending === 'expired' && <Banner tone="warning" message={t('signIn.expired')} />}
            {ending === 'deleted' && <Banner tone="info" message={t('profile.deletion.done')} />}
            <View style={styles.fields}>
                <TextField
                    name="email"
                    label={t('signIn.email')}
                    hint={t(`signIn.emailHint.${source}`)}
                    placeholder={t('signIn.emailExample')}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    submits
                />
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({fields: {gap: 12, paddingHorizontal: GUTTER, paddingVertical: 24}});
