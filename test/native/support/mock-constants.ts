// expo-constants as a release build reports it, with the app's real configuration.
import expoConfig from '../../../app.config';

export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

export default { expoConfig, executionEnvironment: ExecutionEnvironment.Bare };
