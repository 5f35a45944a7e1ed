import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Column } from './Stack';

interface SheetStack {
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** Registers an open sheet while the caller is mounted, and reports whether a later sheet covers it. */
export function useIsSheetCovered(): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('Sheet requires a SheetProvider ancestor');
  }
  const { sheetIds, setSheetIds } = stack;
  const sheetId = useId();
  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.slice(0, -1).includes(sheetId);
}

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <Column fill collapsable={false} aria-hidden={sheetIds.length > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
