import {
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { createRequiredContext } from '../../context/createRequiredContext';
import { CoverableContent } from './Layout';

const [SheetContext, useSheetSetter] =
  createRequiredContext<Dispatch<SetStateAction<ReactElement[]>>>(
    'SheetContext',
  );

export { useSheetSetter };

/**
 * Draws the sheets that children open above them. A native modal would hide the app's dialogs and
 * notices, and iOS cannot present one while it dismisses another.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<ReactElement[]>([]);
  return (
    <SheetContext value={setSheets}>
      <CoverableContent isCovered={sheets.length > 0}>
        {children}
      </CoverableContent>
      {sheets}
    </SheetContext>
  );
}
