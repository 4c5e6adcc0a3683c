/** Gives access to the one bottom sheet, which components/SheetHost.jsx draws. */
import { createContext, use } from 'react';

export const SheetContext = createContext(null);

/**
 * Returns `showSheet(Content, props)`. `Content` receives `props` and `onClose(result)`. The promise
 * resolves to that result, or to undefined when the user dismisses the sheet.
 */
export function useShowSheet() {
  return use(SheetContext);
}
