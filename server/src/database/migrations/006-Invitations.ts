import {sqlMigration} from './sqlMigration';

export default sqlMigration(6, 'Invitations', () => []);
