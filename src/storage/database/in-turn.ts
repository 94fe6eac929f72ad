export type InTurn = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in the order given, whether or not the earlier ones fail. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
