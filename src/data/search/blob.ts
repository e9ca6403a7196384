// A driver can return a BLOB as an unaligned view of a larger buffer, so both functions copy `bytes`.
// The integers are little-endian, as is every platform that builds or runs the app.

export function parseUint16Blob(bytes: Uint8Array): Uint16Array {
  return new Uint16Array(new Uint8Array(bytes).buffer);
}

export function parseUint32Blob(bytes: Uint8Array): Uint32Array {
  return new Uint32Array(new Uint8Array(bytes).buffer);
}
