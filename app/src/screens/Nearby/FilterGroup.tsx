import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {GUTTER} from '../../styles/theme';

/** Folding fewer than this would save no line. */
const FEWEST_FOLDED = 3;

export interface Option {
    label: string;
    icon?: IconName;
    selected: boolean;
    /** It gives few menus or none, and may be folded away. */
    rare?: boolean;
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
    const [isUnfolded, setUnfolded] = useState(false);
    const rare = options.filter(option => option.rare);
    const folded = rare.length >= FEWEST_FOLDED ? rare : [];
    // The rare ones come last, so that unfolding them moves no other.
    const shown = [
        ...options.filter(option => !folded.includes(option)),
        ...folded.filter(option => isUnfolded || option.selected),
    ];
    const foldLabel = isUnfolded ? t('filters.fewer') : t('filters.more', {count: options.length - shown.length});
    return (
        <>
            <SectionHeader title={title} />
            <View style={styles.options}>
                <ChipGroup label={title} single={single}>
                    {shown.map(({rare: _rare, ...option}) => (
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
                    {folded.length > 0 && (
                        <Chip
                            label={foldLabel}
                            endIcon={isUnfolded ? 'chevron-up' : 'chevron-down'}
                            aria-label={`${foldLabel}, ${title}`}
                            aria-expanded={isUnfolded}
                            onPress={() => setUnfolded(!isUnfolded)}
                        />
                    )}
                </ChipGroup>
                {children}
            </View>
        </>
    );
}

const styles = StyleSheet.create({options: {paddingHorizontal: GUTTER, paddingVertical: 8}});
