import {sqlMigration} from './sqlMigration';

export default sqlMigration(10, 'Passkeys', () => []);
