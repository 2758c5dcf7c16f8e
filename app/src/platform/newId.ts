import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A browser has no `randomUUID` without HTTPS, as on a school's own network. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
