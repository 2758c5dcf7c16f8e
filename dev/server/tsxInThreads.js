import { isMainThread } from 'node:worker_threads';

import { register } from 'tsx/esm/api';

// On Node 20, tsx loads TypeScript only on the main thread. Worker threads inherit the --import of this file.
if (!isMainThread) register();
