import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";

import type { SavedCopy } from "../model/savedCopy";
import { DeleteCopyDialog } from "./DeleteCopyDialog";

interface DeleteCopyButtonProps {
  savedCopy: SavedCopy;
  /** Must unmount the button. */
  onDeleted: () => void;
}

export function DeleteCopyButton({ savedCopy, onDeleted }: DeleteCopyButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button label="Delete this copy" variant="dangerText" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <DeleteCopyDialog
          fileName={savedCopy.fileName}
          logCount={savedCopy.logCount}
          onDeleted={onDeleted}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
