import type {DishTag} from '@dailymenu/core/vocabulary';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native';
import {Icon, type IconName} from '../Icon';

export const DISH_TAG_ICONS: Record<DishTag, IconName> = {meat: 'drumstick-bite', fish: 'fish', vegetarian: 'leaf'};

/** It is text, so it can follow a dish's last word. */
export function DishTagIcons({tags, size = 13}: {tags: DishTag[]; size?: number}): ReactNode {
    const {t} = useTranslation();
    return tags.map(tag => (
        <Text key={tag} role="img" aria-label={t(`vocabulary.dishTag.${tag}`)}>
            {'\u00a0\u00a0'}
            <Icon name={DISH_TAG_ICONS[tag]} size={size} color={tag} />
        </Text>
    ));
}
