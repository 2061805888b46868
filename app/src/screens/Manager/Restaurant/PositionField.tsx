import {formatCoordinates, parseCoordinates} from '@dailymenu/core/coordinates';
import type {Position} from '@dailymenu/core/distance';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {Input} from '../../../components/forms/Input';
import {useFormField} from '../../../components/forms/useFormField';
import {Icon} from '../../../components/Icon';
import {MiniMap} from '../../../components/maps/MiniMap';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../components/useFormat';
import {findPosition} from '../../../services/location';
import {RADIUS} from '../../../styles/theme';
import {FieldError} from '../FieldError';
import type {Placement} from './values';

const GOOD_FIX_M = 100;

function HereButton({onFound}: {onFound: (position: Position) => void}): ReactNode {
    const {t} = useTranslation();
    const format = useFormat();
    const [{busy, trouble}, setAttempt] = useState<{busy?: boolean; trouble?: string}>({});

    async function locate(): Promise<void> {
        setAttempt({busy: true});
        const {fix, problem} = await findPosition();
        if (!fix) {
            setAttempt({trouble: t(`location.problems.${problem}.title`)});
        } else if (fix.accuracyM > GOOD_FIX_M) {
            setAttempt({trouble: t('manager.place.tooVague', {distance: format.distance(Math.ceil(fix.accuracyM))})});
        } else {
            setAttempt({});
            onFound(fix);
        }
    }

    return (
        <>
            <Button
                variant="secondary"
                icon="location-arrow"
                label={t('manager.place.here')}
                busy={busy}
                onPress={locate}
            />
            <FieldError message={trouble} />
        </>
    );
}

/** The form's `position`: the ways to give it, or where it is. `current` is where the restaurant stands already. */
export function PositionField({current}: {current?: Position}): ReactNode {
    const {t} = useTranslation();
    const {value: position, setValue, error} = useFormField<Placement | null>('position');
    // The box stays while it has text, since typed coordinates are readable before their last digit.
    const [pasted, setPasted] = useState<{text: string; position?: Placement}>({text: ''});
    const [left, setLeft] = useState(false);
    const placement = ({lat, lon}: Position): Placement => ({lat, lon, from: 'manager'});

    function readPasted(text: string): void {
        const read = parseCoordinates(text);
        const placed = read && placement(read);
        // A paste is judged at once; typing, when the box is left.
        setLeft(text.length > pasted.text.length + 1);
        setPasted({text, position: placed});
        setValue(placed ?? null);
    }

    function change(): void {
        setPasted({text: ''});
        setValue(null);
    }

    const unreadable = left && pasted.text.trim() !== '' && !position;
    return (
        <View style={styles.field}>
            <FieldFrame label={t('manager.place.position')} error={error}>
                {position ? (
                    <>
                        <MiniMap position={position} style={styles.map} />
                        <View style={styles.placed}>
                            <Icon name="circle-check" size={14} color="success" />
                            <Text role="status" variant="subtitle" style={styles.coordinates}>
                                {t('manager.place.placedAt', {coordinates: formatCoordinates(position)})}
                            </Text>
                            <Button variant="plain" label={t('manager.place.change')} onPress={change} />
                        </View>
                        {position.from === 'street' && (
                            <Text variant="subtitle" color="warning">
                                {t('manager.place.midStreet')}
                            </Text>
                        )}
                    </>
                ) : (
                    <>
                        {current && (
                            <Button
                                variant="secondary"
                                label={t('manager.place.keepCurrent')}
                                onPress={() => setValue(placement(current))}
                            />
                        )}
                        <HereButton onFound={fix => setValue(placement(fix))} />
                    </>
                )}
            </FieldFrame>
            {(!position || position === pasted.position) && (
                <FieldFrame
                    label={t('manager.place.coordinates')}
                    hint={t('manager.place.coordinatesHint')}
                    error={unreadable ? t('manager.place.unreadable') : undefined}>
                    <Input
                        label={t('manager.place.coordinates')}
                        placeholder={t('manager.place.example')}
                        value={pasted.text}
                        onChangeText={readPasted}
                        onBlur={() => setLeft(true)}
                        invalid={unreadable}
                        autoCorrect={false}
                        autoCapitalize="none"
                    />
                </FieldFrame>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: 12},
    map: {borderRadius: RADIUS},
    placed: {flexDirection: 'row', alignItems: 'center', gap: 8, marginRight: -12},
    coordinates: {flex: 1},
});
