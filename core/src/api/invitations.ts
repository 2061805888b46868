import type {EndpointTable} from './endpoint';

export const invitationEndpoints = {} satisfies EndpointTable;
