import { createContext, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

type StoreHook<State> = <Selection>(select: (state: State) => Selection) => Selection;

/** Creates the context that provides a zustand store, and the hook that selects from it. */
export function createStoreContext<State>(
  displayName: string,
): readonly [Context<StoreApi<State> | null>, StoreHook<State>] {
  const StoreContext = createContext<StoreApi<State> | null>(null);
  StoreContext.displayName = displayName;
  const useSelection: StoreHook<State> = (select) =>
    useStore(useRequiredContext(StoreContext), select);
  return [StoreContext, useSelection];
}
