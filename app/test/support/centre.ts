import asyncStorage from '@react-native-async-storage/async-storage/jest';
import {CENTRE, type Member} from '../../../server/test/support/cast';

/** Before `startApp`: the member chose this place on an earlier visit, so Nearby asks for no position. */
export function rememberCentre(member: Member, place = {}) {
    const centre = {...CENTRE, source: 'manual', name: 'Lyon 1er', ...place};
    return asyncStorage.setItem(`${member.user.id}/centre`, JSON.stringify({state: {centre}, version: 0}));
}
