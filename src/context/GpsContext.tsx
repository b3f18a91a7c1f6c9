import type { PropsWithChildren } from 'react';

export function GpsProvider({ children }: PropsWithChildren) {
  return children;
}
