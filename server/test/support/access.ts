import { readdir } from 'node:fs/promises';

const folder = new URL('../access/', import.meta.url);
const files = await Promise.all((await readdir(folder)).map((name) => import(folder + name)));

/**
 * The tests' own copy of who may do what, a file per area. For each route:
 * - `may`: who of `workingSchool` is answered. Everyone else must get 403.
 * - `sends(school, who)`: a valid request about the school's `student`, Narra or its classes.
 * - `harmless`: another school that sends these ids is answered, but with nothing of this school's.
 */
export const access = Object.assign({}, ...files.map((file) => file.default));

export function endpointOf(route) {
  const [method, path] = route.split(' ');
  return { method, path: path.replace(/{(\w+)}/g, ':$1') };
}
