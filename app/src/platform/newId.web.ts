// A browser has no `randomUUID` without HTTPS, as on a school's own network.
export { v4 as newId } from 'uuid';
