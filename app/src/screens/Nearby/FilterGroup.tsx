import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {GUTTER} from '../../styles/theme';

export interface Option {
    label: string;
    icon?: IconName;
    selected: boolean;
    /** The menus that it would give. Undefined until they are counted. */
    count: number | undefined;
    onPress: () => void;
}

interface Props {
    title: string;
    options: Option[];
    single?: boolean;
    /** The counts are still those of the search before. */
    counting: boolean;
    /** Under the chips. */
    children?: ReactNode;
}

export function FilterGroup({title, options, single, counting, children}: Props): ReactNode {
    const {t} = useTranslation();
    return (
        <>
            <SectionHeader title={title} />
            <View style={styles.options}>
                <ChipGroup label={title} single={single}>
                    {options.map(option => (
                        <Chip
                            key={option.label}
                            role={single ? 'radio' : 'checkbox'}
                            aria-label={
                                option.count === undefined || counting
                                    ? option.label
                                    : t('filters.gives', {label: option.label, count: option.count})
                            }
                            counting={counting}
                            {...option}
                        />
                    ))}
                </ChipGroup>
                {children}
            </View>
        </>
    );
}

const styles = StyleSheet.create({options: {paddingHorizontal: GUTTER, paddingVertical: 8}});
