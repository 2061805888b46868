import {replyInputSchema, type Invitation} from '@dailymenu/core/api/invitations';
import {MAX_PLUS} from '@dailymenu/core/lunches';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields, useFollowSaved} from '../../components/forms/changedFields';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormScreen} from '../../components/forms/FormScreen';
import {KeptTextField} from '../../components/forms/KeptTextField';
import {unsentText} from '../../components/forms/unsentText';
import {useForm} from '../../components/forms/useForm';
import {useNavigation} from '../../navigation/useNavigation';
import {sendReply} from '../../queries/invitations';
import {EditableLunch} from './EditableLunch';
import {takesAnswers} from './lunch';

function ReplyForm({lunch: {token, own, isHost}}: {lunch: Invitation}): ReactNode {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const note = unsentText('reply', token);
    const saved = {answer: 'in' as const, plus: own?.plus ?? 0, note: own?.note ?? ''};
    const form = useForm({
        schema: replyInputSchema,
        initialValues: saved,
        async onSubmit(reply) {
            await sendReply(token, {answer: 'in', ...changedFields(reply, saved)});
            note.forget();
            navigation.back();
        },
    });
    useFollowSaved(form, saved);
    return (
        <FormScreen form={form} submitLabel={t('common.save')}>
            <ChoiceField
                name="plus"
                label={t('sharing.reply.plus')}
                choices={Array.from({length: MAX_PLUS + 1}, (_, value) => ({
                    value,
                    label: value === 0 ? t('sharing.reply.nobody') : `+${value}`,
                }))}
            />
            <KeptTextField
                name="note"
                label={t('sharing.form.note')}
                placeholder={t('sharing.reply.noteExample')}
                hint={t(isHost ? 'sharing.reply.hostNoteHint' : 'sharing.reply.noteHint')}
                unsent={note}
            />
        </FormScreen>
    );
}

export default function Reply({token}: {token: string}): ReactNode {
    return (
        <EditableLunch token={token}>
            {lunch => takesAnswers(lunch) && lunch.answer === 'in' && <ReplyForm lunch={lunch} />}
        </EditableLunch>
    );
}
