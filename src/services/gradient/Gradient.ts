import type {ComponentType} from 'react';

/** Fills its parent, from the top left to the bottom right. */
export type Gradient = ComponentType<{colors: readonly [string, string]}>;
