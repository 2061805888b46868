import {sqlMigration} from './sqlMigration';

export default sqlMigration(3, 'Places', () => []);
