import {reportInputSchema, type ReportInput} from '@dailymenu/core/api/moderation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../components/forms/FormScreen';
import {KeptTextField} from '../../components/forms/KeptTextField';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {useTopBar} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {fileReport} from '../../queries/moderation';
import {showToast} from '../../services/toast';

export default function Report({targetType, targetId}: Omit<ReportInput, 'reason'>): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    useTopBar({title: t(targetType === 'menu' ? 'detail.report.menu' : 'detail.report.restaurant')});
    const reason = unsentText('report', targetId);
    const form = useForm({
        schema: reportInputSchema,
        initialValues: {targetType, targetId, reason: reason.read() ?? ''},
        async onSubmit(input) {
            await fileReport(input);
            reason.forget();
            showToast(t('detail.report.sent'));
            navigation.back();
        },
    });
    return (
        <FormScreen form={form} submitLabel={t('detail.report.send')}>
            <KeptTextField
                name="reason"
                label={t('detail.report.reason')}
                hint={t('detail.report.hint')}
                unsent={reason}
                autoFocus
            />
        </FormScreen>
    );
}
