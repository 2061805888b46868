import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {version} from '../../../package.json';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useServerConfig} from '../../queries/serverConfig';
import {openUrl} from '../../services/otherApps';

export default function About(): ReactNode {
    const {t} = useTranslation();
    const contact = useServerConfig()?.operatorContact;
    const credits = [
        {key: 'osm', name: t('profile.about.osmName'), url: 'https://www.openstreetmap.org/copyright'},
        {key: 'geonames', name: 'GeoNames', url: 'https://www.geonames.org'},
        {key: 'trainline', name: 'Trainline', url: 'https://github.com/trainline-eu/stations'},
        {key: 'ban', name: 'Base Adresse Nationale', url: 'https://adresse.data.gouv.fr'},
        {key: 'etalab', name: 'Etalab', url: 'https://github.com/datagouv/decoupage-administratif'},
        {key: 'fontAwesome', name: 'Font Awesome Free', url: 'https://fontawesome.com/license/free'},
    ] as const;
    return (
        <Screen>
            <View>
                <EmptyState
                    icon="utensils"
                    title={t('common.appName')}
                    message={t('profile.about.version', {version})}
                />
            </View>
            {contact ? (
                <>
                    <SectionHeader title={t('profile.about.operator')} />
                    <Row
                        role="link"
                        icon="envelope"
                        title={t('profile.about.contact')}
                        subtitle={contact}
                        onPress={() => openUrl(contact.includes(':') ? contact : `mailto:${contact}`)}
                    />
                </>
            ) : null}
            <SectionHeader title={t('profile.about.credits')} />
            {credits.map(({key, name, url}) => (
                <Row
                    key={key}
                    role="link"
                    title={name}
                    subtitle={t(`profile.about.${key}`)}
                    end={<Icon name="arrow-up-right-from-square" size={13} />}
                    chevron={false}
                    onPress={() => openUrl(url)}
                />
            ))}
        </Screen>
    );
}
