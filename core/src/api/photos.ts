import {z} from 'zod';
import type {EndpointTable} from './endpoint';
import {idField, idParams} from './fields';
import {restaurantSchema} from './restaurants';

export const photoEndpoints = {
    'POST /restaurants/:id/photos': {
        summary: 'Add a photo, sent as the one file of a multipart form. The same file again adds nothing',
        params: idParams,
        response: restaurantSchema,
    },
    'DELETE /restaurants/:id/photos/:name': {
        summary: 'Remove the photo whose URL ends with that name',
        params: z.object({id: idField, name: idField}),
        response: restaurantSchema,
    },
} satisfies EndpointTable;
