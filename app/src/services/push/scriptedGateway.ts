import {linkPath} from '@dailymenu/core/links';
import {api} from '../api';
import {translator} from '../language';
import {notifier} from './notifier';
import type {Message, PushGateway} from './types';

const INTERVAL_MS = 5000;

type Line = Omit<Message, 'id' | 'body'> & {kind: 'menu' | 'booking'};

/** A menu at the user's first favourite, if they have one, and then a booking. */
const SCRIPT: (() => Promise<Line | undefined>)[] = [
    async () => {
        const [id] = (await api('GET /me/favourite-ids')).items;
        if (!id) {
            return undefined;
        }
        const {restaurant} = await api('GET /restaurants/:id', {params: {id}});
        return {kind: 'menu', restaurantId: id, title: restaurant.name, link: linkPath({kind: 'restaurant', id})};
    },
    async () => ({kind: 'booking', restaurantId: '', title: translator.t('bookings.title'), link: '/bookings'}),
];

/** Plays its script at each start, to try notifications and their taps with nobody publishing. */
export const scriptedGateway: PushGateway = {
    register: async () => null,
    unregister: async () => undefined,
    onMessage(callback) {
        async function play(step: (typeof SCRIPT)[number]): Promise<void> {
            const line = await step().catch(() => undefined);
            if (line) {
                callback({...line, id: String(Date.now()), body: translator.t(`notifications.scripted.${line.kind}`)});
            }
        }
        const timers = SCRIPT.map((step, index) => setTimeout(() => play(step), (index + 1) * INTERVAL_MS));
        return () => timers.forEach(clearTimeout);
    },
    onOpen: notifier.onTap,
};
