import { createContext, use, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';

type StoreHook<State> = <Selection>(select: (state: State) => Selection) => Selection;

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error(`No provider found for context ${context.displayName}`);
  return value;
}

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
