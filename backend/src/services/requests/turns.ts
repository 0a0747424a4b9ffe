/** Lets at most `places` pieces of work run at once. The others wait in order. */
export function takingTurns(places: number) {
  const waiting: (() => void)[] = [];
  let free = places;

  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (free-- <= 0) await new Promise<void>((start) => waiting.push(start));
    try {
      return await work();
    } finally {
      free++;
      waiting.shift()?.();
    }
  };
}
