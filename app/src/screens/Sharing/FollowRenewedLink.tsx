import {useEffect} from 'react';
import {useScreenVisible} from '../../navigation/screenContext';
import {useNavigation} from '../../navigation/useNavigation';
import {useComingInvitations} from '../../queries/comingInvitations';

/** For a link that stopped working behind its open screen: opens the new one, if the user is still part of that lunch. */
export function FollowRenewedLink({lunchId, oldToken}: {lunchId: string; oldToken: string}): null {
    const navigation = useNavigation();
    const visible = useScreenVisible();
    const token = useComingInvitations().data?.find(({id}) => id === lunchId)?.token;
    useEffect(() => {
        if (visible && token && token !== oldToken) {
            navigation.replace('Sharing/Invitation', {token});
        }
    }, [visible, token, oldToken, navigation]);
    return null;
}
