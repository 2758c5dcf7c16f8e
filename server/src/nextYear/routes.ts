import { nextYearApi } from '@talaan/core/nextYear/api';

import { route, type Area } from '../http/route';
import { readYearEnd } from './queries';
import { rollOver } from './rollOver';

export const nextYearArea: Area = {
  routes: [
    route(nextYearApi.read, ({ db }, { yearId }) => readYearEnd(db, yearId)),
    route(nextYearApi.confirm, ({ db }, { yearId, ...decisions }) => rollOver(db, yearId, decisions)),
  ],
};
