import {PHOTO_LIMITS} from '@dailymenu/core/limits';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {toggled} from '../../../components/forms/toggled';
import {useFormField} from '../../../components/forms/useFormField';
import {Icon} from '../../../components/Icon';
import {StatusLabel} from '../../../components/StatusLabel';
import {Touchable} from '../../../components/Touchable';
import type {PhotoChanges} from '../../../queries/managerPhotos';
import {pickPhotos, previewOf} from '../../../services/photoPicker';
import {SERVER_URL} from '../../../services/serverUrl';
import {makeStyles, RADIUS} from '../../../styles/theme';

const TONES = {toSend: 'info', toRemove: 'warning', failed: 'error'} as const;

interface ThumbnailProps {
    uri: string | undefined;
    number: number;
    state?: keyof typeof TONES;
    /** Removes it, or takes its removal back. */
    onPress: () => void;
    onError?: () => void;
}

function Thumbnail({uri, number, state, onPress, onError}: ThumbnailProps): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const leaving = state === 'toRemove';
    return (
        <View style={styles.thumbnail}>
            {uri ? (
                <Image
                    source={{uri}}
                    aria-label={t('manager.photos.photo', {number})}
                    onError={onError}
                    style={[StyleSheet.absoluteFill, leaving && styles.faded]}
                />
            ) : null}
            <Touchable
                feedback="dim"
                aria-label={t(leaving ? 'manager.photos.keep' : 'manager.photos.remove', {number})}
                onPress={onPress}
                style={styles.remove}>
                <View style={styles.disc}>
                    <Icon name={leaving ? 'rotate-left' : 'xmark'} size={14} color="text" />
                </View>
            </Touchable>
            <View style={styles.state}>
                {state && <StatusLabel tone={TONES[state]} label={t(`manager.photos.${state}`)} />}
            </View>
        </View>
    );
}

interface Props {
    photoUrls: string[];
    onPick: () => void;
    /** A picked photo's file is gone, or is no picture. */
    onLost: (uri: string) => void;
}

/** The form's `photos`: the restaurant's own, then the picked ones. Nothing is added or removed before Save. */
export function PhotosField({photoUrls, onPick, onLost}: Props): ReactNode {
    const {t} = useTranslation();
    const styles = useStyles();
    const {value, setValue} = useFormField<PhotoChanges>('photos');
    const {added, removed} = value;
    const [trouble, setTrouble] = useState<string>();
    const {count} = PHOTO_LIMITS;
    const room = count - photoUrls.filter(url => !removed.includes(url)).length - added.length;
    const [previews, setPreviews] = useState<Record<string, string>>({});
    useEffect(() => {
        for (const photo of added.filter(({uri}) => !previews[uri])) {
            void previewOf(photo).then(preview =>
                preview ? setPreviews(known => ({...known, [photo.uri]: preview})) : onLost(photo.uri),
            );
        }
    }, [added, previews, onLost]);

    function change(changes: Partial<PhotoChanges>): void {
        setTrouble(undefined);
        setValue({added, removed, ...changes});
    }

    async function add(): Promise<void> {
        const picked = await pickPhotos(room).catch(() => setTrouble(t('manager.photos.noAccess')));
        if (picked?.length) {
            onPick();
            const light = picked.filter(photo => photo.bytes <= PHOTO_LIMITS.bytes);
            const tooMany = light.length > room ? t('manager.photos.tooMany', {count}) : undefined;
            change({added: [...added, ...light.slice(0, room)]});
            setTrouble(light.length < picked.length ? t('manager.photos.tooLarge') : tooMany);
        }
    }

    return (
        <FieldFrame label={t('manager.photos.label')} hint={t('manager.photos.hint', {count})} error={trouble}>
            {photoUrls.length + added.length > 0 && (
                <View style={styles.grid}>
                    {photoUrls.map((url, index) => (
                        <Thumbnail
                            key={url}
                            uri={`${SERVER_URL}${url}?size=card`}
                            number={index + 1}
                            state={removed.includes(url) ? 'toRemove' : undefined}
                            onPress={() => change({removed: toggled(removed, url)})}
                        />
                    ))}
                    {added.map((photo, index) => (
                        <Thumbnail
                            key={photo.uri}
                            uri={previews[photo.uri]}
                            number={photoUrls.length + index + 1}
                            state={photo.failed ? 'failed' : 'toSend'}
                            onPress={() => change({added: toggled(added, photo)})}
                            onError={() => onLost(photo.uri)}
                        />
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
    faded: {opacity: 0.3},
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
