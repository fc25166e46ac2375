export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in order. A rejection does not stop the later ones. */
export function createOperationQueue(): EnqueueOperation {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
