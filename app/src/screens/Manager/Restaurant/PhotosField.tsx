import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {PHOTO_LIMITS} from '@dailymenu/core/limits';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {Icon} from '../../../components/Icon';
import {StatusLabel} from '../../../components/StatusLabel';
import {Touchable} from '../../../components/Touchable';
import {removePhoto, setWaitingPhotos, useWaitingPhotos} from '../../../queries/managerPhotos';
import {confirm} from '../../../services/dialog';
import {ifOnline} from '../../../services/ifOnline';
import {pickPhotos} from '../../../services/photoPicker';
import {SERVER_URL} from '../../../services/serverUrl';
import {makeStyles, RADIUS} from '../../../styles/theme';

interface ThumbnailProps {
    uri: string;
    number: number;
    onRemove: () => void;
    children?: ReactNode;
}

function Thumbnail({uri, number, onRemove, children}: ThumbnailProps): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.thumbnail}>
            <Image source={{uri}} aria-label={t('manager.photos.photo', {number})} style={StyleSheet.absoluteFill} />
            <Touchable
                feedback="dim"
                aria-label={t('manager.photos.remove', {number})}
                onPress={onRemove}
                style={styles.remove}>
                <View style={styles.disc}>
                    <Icon name="xmark" size={14} color="text" />
                </View>
            </Touchable>
            <View style={styles.state}>{children}</View>
        </View>
    );
}

/** The restaurant's photos, then the picked ones, which wait under `id` until the form is saved. */
export function PhotosField({id, photoUrls}: Pick<Restaurant, 'id' | 'photoUrls'>): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const waiting = useWaitingPhotos(id);
    const removal = useMutation({mutationFn: (url: string) => removePhoto(id, url)});
    const [trouble, setTrouble] = useState<string>();
    const {count} = PHOTO_LIMITS;
    const room = count - photoUrls.length - waiting.length;

    async function add(): Promise<void> {
        const picked = await pickPhotos(room).catch(() => setTrouble(t('manager.photos.noAccess')));
        if (picked) {
            const light = picked.filter(photo => photo.bytes <= PHOTO_LIMITS.bytes);
            const tooMany = light.length > room ? t('manager.photos.tooMany', {count}) : undefined;
            setTrouble(light.length < picked.length ? t('manager.photos.tooLarge') : tooMany);
            setWaitingPhotos(id, [...waiting, ...light.slice(0, room)]);
        }
    }

    async function removeSaved(url: string): Promise<void> {
        const question = {title: t('manager.photos.removeTitle'), label: t('manager.photos.removeConfirm')};
        if (await confirm({...question, destructive: true})) {
            removal.mutate(url);
        }
    }

    return (
        <FieldFrame
            label={t('manager.photos.label')}
            hint={t('manager.photos.hint', {count})}
            error={trouble ?? waiting.find(photo => photo.failure)?.failure}>
            {room < count && (
                <View style={styles.grid}>
                    {photoUrls.map((url, index) => (
                        <Thumbnail
                            key={url}
                            uri={`${SERVER_URL}${url}?size=card`}
                            number={index + 1}
                            onRemove={ifOnline(() => removeSaved(url))}
                        />
                    ))}
                    {waiting.map((photo, index) => (
                        <Thumbnail
                            key={index}
                            uri={photo.uri}
                            number={photoUrls.length + index + 1}
                            onRemove={() =>
                                setWaitingPhotos(
                                    id,
                                    waiting.filter(other => other !== photo),
                                )
                            }>
                            <StatusLabel
                                tone={photo.failure ? 'error' : 'info'}
                                label={t(photo.failure ? 'manager.photos.failed' : 'manager.photos.toSend')}
                            />
                        </Thumbnail>
                    ))}
                </View>
            )}
            {room > 0 && <Button variant="secondary" icon="image" label={t('manager.photos.add')} onPress={add} />}
        </FieldFrame>
    );
}

const useStyles = makeStyles(({colors}) => ({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    thumbnail: {width: '31%', aspectRatio: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.fill},
    remove: {alignSelf: 'flex-end', alignItems: 'center', justifyContent: 'center'},
    disc: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 14,
        backgroundColor: colors.background,
    },
    state: {marginTop: 'auto', padding: 4},
}));
