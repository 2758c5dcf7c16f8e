// The tabs swipe with the browser's own touch events, so students needn't download the gesture library.
export { Fragment as GestureRoot } from 'react';
