import {useDeferredValue, type ReactNode} from 'react';

/** Holds back what is below the fold, so that its screen opens within a frame. */
export function AfterFirstFrame({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) && children;
}
