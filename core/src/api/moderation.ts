import type {EndpointTable} from './endpoint';

export const moderationEndpoints = {} satisfies EndpointTable;
