import {sqlMigration} from './sqlMigration';

export default sqlMigration(7, 'Discovery', () => []);
