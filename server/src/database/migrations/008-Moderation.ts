import {sqlMigration} from './sqlMigration';

export default sqlMigration(8, 'Moderation', () => []);
