import { office } from './people';

const ofNarra = ({ narra }) => ({ sectionId: narra.id });

export default {
  'GET /roster.xlsx': {
    may: [...office, 'teacher', 'adviser', 'cashier', 'nurse', 'counselor'],
    sends: ofNarra,
  },
};
