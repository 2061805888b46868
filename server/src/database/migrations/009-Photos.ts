import {sqlMigration} from './sqlMigration';

export default sqlMigration(9, 'Photos', () => []);
