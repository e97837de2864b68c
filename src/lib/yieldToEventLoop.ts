/** Lets a pending render commit before synchronous work blocks the JavaScript thread. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 1));
}
