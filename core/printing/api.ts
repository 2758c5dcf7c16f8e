import { fileEndpoint } from '../api/files';
import { id, yearFilter } from '../common/fields';

export const printingApi = {
  roster: fileEndpoint('GET', '/roster.xlsx', {
    summary: 'A section’s students, or without one, the year’s',
    needs: 'students.read',
    input: yearFilter.extend({ sectionId: id.optional() }),
    file: 'xlsx',
  }),
};
