// Invitations for the app's flows and the journeys.
import {newDiner, newManager, TODAY, Visitor, type Backend} from './cast';

/** Bea's invitation for today at 12:30, at a new restaurant. `answers` replies from the link's page, with no account. */
export async function planLunch(server: Backend, {restaurant: overrides = {}, ...lunch}: any = {}) {
    const manager = await newManager(server);
    const host = await newDiner(server, 'Bea');
    const {restaurant} = await manager.openWithMenu(overrides);
    const input = {restaurantId: restaurant.id, date: TODAY, time: '12:30', note: 'Meet in the lobby', ...lunch};
    const {token, url} = await host.ok('POST', '/invitations', input);
    const path = `/invitations/${token}`;
    return {
        manager,
        host,
        restaurant,
        token,
        url,
        path,
        async answers(answer: 'in' | 'out', ...names: string[]) {
            for (const name of names) {
                await new Visitor(server).post(`/i/${token}`, new URLSearchParams({name, answer}));
            }
        },
        /** Requests the table for the headcount, which the manager then answers if a status is given. */
        async book(status?: 'accepted' | 'declined') {
            const {booking} = await host.ok('PUT', `${path}/booking`);
            return status ? manager.ok('PATCH', `/bookings/${booking.id}`, {status}) : booking;
        },
    };
}
