import { printingApi } from '@talaan/core/printing/api';

import { fileRoute } from '../http/fileRoute';
import type { Area } from '../http/route';
import { planRoster } from './roster';

export const printingArea: Area = {
  routes: [fileRoute(printingApi.roster, (call, { sectionId }) => planRoster(call, sectionId))],
};
