import { useEffect } from 'react';

/** Lets the first screen load and paint, and is shorter than the time that a user needs to react to it. */
const PRELOAD_DELAY_MS = 200;

/** Evaluates the Reader's modules shortly after launch. expo-router would evaluate them on the tap that opens it. */
export function useReaderPreload(): void {
  useEffect(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would delay the launch.
    const timeout = setTimeout(() => require('../reader'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
}
