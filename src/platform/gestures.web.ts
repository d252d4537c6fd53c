// A browser handles its own back gesture.
export { Fragment as GestureRoot } from 'react';
