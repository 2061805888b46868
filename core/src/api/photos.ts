import type {EndpointTable} from './endpoint';

export const photoEndpoints = {} satisfies EndpointTable;
