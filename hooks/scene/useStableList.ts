import { useShallow } from 'zustand/react/shallow';

const EMPTY_LIST: readonly never[] = [];

/** Returns the previous array while its elements are identical, so that a caller's `filter` rebuilds no mesh. */
export function useStableList<Element>(list: readonly Element[] = EMPTY_LIST): readonly Element[] {
  const stabilizeList = useShallow((current: readonly Element[]) => current);
  return stabilizeList(list);
}
