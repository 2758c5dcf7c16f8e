import { office } from './people';

const sends = ({ lastYear, year }) => ({
  yearId: lastYear.id,
  nextYearId: year.id,
  copies: [],
  moves: [],
  completers: [],
});

export default {
  'GET /years/{yearId}/next': { may: office, sends },
  'POST /years/{yearId}/next': { may: office, sends },
};
