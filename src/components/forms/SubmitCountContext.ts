import { createContext } from "react";

/** How often the enclosing FormScreen's submit button has been pressed. */
export const SubmitCountContext = createContext(0);
