// react-native-mmkv's own in-memory implementation. The package's entry point needs a native module and cannot load.
import { createMockMMKV } from 'react-native-mmkv/lib/createMMKV/createMockMMKV';

export const createMMKV = jest.fn(createMockMMKV);
