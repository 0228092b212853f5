type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Work with the same key runs one after another in this process; all other work runs side by side. */
export function createTurns(): InTurn {
  const lastInLine = new Map<string, Promise<unknown>>();

  return (key, work) => {
    const turn = lastInLine.get(key)?.then(work, work) ?? work();
    lastInLine.set(key, turn);
    return turn.finally(() => {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    });
  };
}
