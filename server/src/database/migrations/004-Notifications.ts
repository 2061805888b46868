import {sqlMigration} from './sqlMigration';

export default sqlMigration(4, 'Notifications', () => []);
