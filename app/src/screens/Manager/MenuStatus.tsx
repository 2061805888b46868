import type {Menu} from '@dailymenu/core/api/menus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusLabel} from '../../components/StatusLabel';

const TONES = {none: undefined, draft: 'warning', published: 'success', hidden: 'error'} as const;

/** Nothing while the menu is not known. */
export function MenuStatus({menu}: {menu: Menu | null | undefined}): ReactNode {
    const {t} = useTranslation();
    const status = menu?.status ?? 'none';
    return menu !== undefined && <StatusLabel label={t(`manager.status.${status}`)} tone={TONES[status]} />;
}
