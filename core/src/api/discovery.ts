import type {EndpointTable} from './endpoint';

export const discoveryEndpoints = {} satisfies EndpointTable;
