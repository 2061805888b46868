import type {EndpointTable} from './endpoint';

export const passkeyEndpoints = {} satisfies EndpointTable;
