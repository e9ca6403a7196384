import { Asset } from 'expo-asset';

import { File, writeTestFile } from './node-file-system';

/** Returns an asset whose `hash` is the MD5 of `content`, as Metro computes it. */
export function createTestAsset(content: string | Uint8Array): Asset {
  const uri = writeTestFile('package/bible.db', content);
  const asset = new Asset({ name: 'bible', type: 'db', hash: new File(uri).md5, uri });
  jest.spyOn(asset, 'downloadAsync').mockImplementation(async () => Object.assign(asset, { localUri: uri }));
  return asset;
}
