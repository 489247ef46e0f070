import { getRandomValues } from 'expo-crypto';

// Browsers offer randomUUID only over HTTPS, and an office network may have none.
export const newRequestId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0')
  ).join('');
