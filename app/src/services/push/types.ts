import type {Notification} from '@dailymenu/core/api/notifications';

export type Message = Notification;

/** How messages reach this device. */
export interface PushGateway {
    /** The JSON of a Web Push subscription for the server to post to, or null where the device fetches instead. */
    register(): Promise<string | null>;
    /** Ends the subscription at sign-out, so that the next account gets its own. */
    unregister(): Promise<unknown>;
    /** Calls back once for each message, until the function that it returns is called. */
    onMessage(callback: (message: Message) => unknown): () => void;
    /** Calls back with the link of each notification that the user taps. */
    onOpen(callback: (link: string) => unknown): void;
}

/** How messages reach this device once the app is closed. */
export type Delivery =
    | {kind: 'distributor' | 'distributorFailed'; distributor: string}
    | {kind: 'noDistributor' | 'fetched' | 'fetchedOnIphone' | 'browser' | 'browserWithoutPush'; distributor?: never};

export type Permission = 'granted' | 'undecided' | 'refused' | 'refusedInBrowser' | 'unavailable';

/** The system's notifications. */
export interface Notifier {
    permission(wasAsked: boolean): Promise<Permission>;
    ask(): Promise<unknown>;
    /** False if the system would not show it. */
    show(message: Message): Promise<boolean>;
    onTap: PushGateway['onOpen'];
    /** Leaves nothing of an account that has signed out. */
    clear(): Promise<unknown>;
    openSettings?(): Promise<void>;
}
