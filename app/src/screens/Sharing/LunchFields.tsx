import type {Restaurant} from '@dailymenu/core/api/restaurants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SlotFields} from '../../components/bookings/SlotFields';
import {KeptTextField} from '../../components/forms/KeptTextField';
import type {UnsentText} from '../../components/forms/unsentText';

interface Props {
    /** The one place, or those of the vote. */
    restaurants: Restaurant[];
    unsentNote: UnsentText;
}

/** The `date`, `time` and `note` of the form around it. */
export function LunchFields({restaurants, unsentNote}: Props): ReactNode {
    const {t} = useTranslation();
    return (
        <>
            <SlotFields restaurants={restaurants} />
            <KeptTextField
                name="note"
                label={t('sharing.form.note')}
                placeholder={t('sharing.form.noteExample')}
                hint={t('sharing.form.hint')}
                unsent={unsentNote}
            />
        </>
    );
}
