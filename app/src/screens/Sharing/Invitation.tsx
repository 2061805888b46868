import type {Invitation as Lunch} from '@dailymenu/core/api/invitations';
import type {Restaurant} from '@dailymenu/core/api/restaurants';
import {linkPath} from '@dailymenu/core/links';
import {useEffect, useState, type ReactNode} from 'react';
import {QueryState} from '../../components/QueryState';
import {StaleBanner} from '../../components/StaleBanner';
import {useScreenVisible} from '../../navigation/screenContext';
import {useInvitation} from '../../queries/invitations';
import {useRestaurant} from '../../queries/restaurant';
import {hideToastsLeadingTo} from '../../services/push/showMessage';
import {DetailBody} from '../Restaurant/DetailBody';
import {AnswerBar} from './AnswerBar';
import {CalendarRow} from './CalendarRow';
import {FollowRenewedLink} from './FollowRenewedLink';
import {Guests} from './Guests';
import {HostBar} from './HostBar';
import {HostNotices, HostRows} from './HostTools';
import {isOpen} from './lunch';
import {LunchHeading} from './LunchHeading';
import {OwnReplyRow} from './OwnReplyRow';
import {PassNotesRow} from './PassNotesRow';
import {Table} from './Table';
import {UnavailableLunch} from './UnavailableLunch';
import {Ballot} from './Vote/Ballot';
import {VotedElsewhereBanner} from './Vote/Outcome';

function OverDetail({lunch, restaurant, notice}: {lunch: Lunch; restaurant: Restaurant; notice: ReactNode}): ReactNode {
    const {data: today, fetchStatus} = useRestaurant(restaurant.id);
    const open = isOpen(lunch);
    const top = (
        <>
            <LunchHeading lunch={lunch} />
            <Table lunch={lunch} />
            {open && <Guests lunch={lunch} />}
            {open && <PassNotesRow lunch={lunch} />}
            <OwnReplyRow lunch={lunch} />
            <CalendarRow lunch={lunch} />
            <HostRows lunch={lunch} />
        </>
    );
    // Once the lunch is off or over, what is left is the restaurant as it is today.
    const shown = open
        ? {
              menu: lunch.menu,
              date: lunch.date,
              footer: lunch.isHost ? <HostBar lunch={lunch} /> : <AnswerBar lunch={lunch} />,
          }
        : {menu: today?.menu, loading: fetchStatus === 'fetching'};
    return <DetailBody restaurant={restaurant} pastMenus={today?.pastMenus} top={top} notice={notice} {...shown} />;
}

export default function Invitation({token}: {token: string}): ReactNode {
    const visible = useScreenVisible();
    const query = useInvitation(token, visible);
    const [lunchId, setLunchId] = useState<string>();
    if (query.data && query.data.id !== lunchId) {
        setLunchId(query.data.id);
    }
    useEffect(() => {
        if (visible) {
            hideToastsLeadingTo(linkPath({kind: 'invitation', token}));
        }
    }, [visible, token]);
    const notice = <StaleBanner query={query} />;
    return (
        <>
            {query.data === null && lunchId ? <FollowRenewedLink lunchId={lunchId} oldToken={token} /> : null}
            {query.data && <HostNotices lunch={query.data} />}
            {query.data && <VotedElsewhereBanner lunch={query.data} />}
            <QueryState query={query}>
                {lunch =>
                    lunch?.status === 'voting' ? (
                        <Ballot lunch={lunch} notice={notice} />
                    ) : lunch?.restaurant ? (
                        <OverDetail
                            key={lunch.restaurant.id}
                            lunch={lunch}
                            restaurant={lunch.restaurant}
                            notice={notice}
                        />
                    ) : (
                        <UnavailableLunch lunch={lunch} />
                    )
                }
            </QueryState>
        </>
    );
}
