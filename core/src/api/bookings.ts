import type {EndpointTable} from './endpoint';

export const bookingEndpoints = {} satisfies EndpointTable;
