import type { ComponentType } from 'react';

/** The default export of each file in `states/`. A name that ends in `landscape` is captured sideways. */
export type GalleryStates = Record<string, ComponentType>;

export function ignoreEvent(): void {}
