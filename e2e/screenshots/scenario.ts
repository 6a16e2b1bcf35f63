import type { AppPage } from '../AppPage';

/** Walks through related states, and calls `capture` with a file name at each one. */
export type Scenario = (app: AppPage, capture: (name: string) => Promise<void>) => Promise<void>;
