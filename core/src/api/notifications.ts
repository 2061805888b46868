import type {EndpointTable} from './endpoint';

export const notificationEndpoints = {} satisfies EndpointTable;
