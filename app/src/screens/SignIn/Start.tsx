import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';

/** Shown for the moment that it takes to read the keychain. */
export default function Start(): ReactNode {
    return <EmptyState icon="utensils" title={useTranslation().t('common.appName')} />;
}
