import { students } from './people';

export default {
  'PUT /device': { may: students, sends: () => ({ pushToken: 'a-token', platform: 'android' }) },
  'GET /notifications': { may: students },
};
