import type { Services } from '../../services/services';

/** The two stores that hold everything the user creates. */
export type UserStorage = Pick<Services, 'database' | 'keyValueStore'>;
