import {sqlMigration} from './sqlMigration';

export default sqlMigration(5, 'Bookings', () => []);
