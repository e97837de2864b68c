import { createContext, useState } from "react";

/** How often the enclosing form's submit button has been pressed. */
export const SubmitCountContext = createContext(0);

export function useSubmitCount(onSubmit: () => void): {
  submitCount: number;
  submitForm: () => void;
} {
  const [submitCount, setSubmitCount] = useState(0);

  function submitForm(): void {
    setSubmitCount(submitCount + 1);
    onSubmit();
  }

  return { submitCount, submitForm };
}
