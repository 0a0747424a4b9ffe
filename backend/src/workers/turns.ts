/** Lets at most `places` pieces of work run at once in each lane. The others wait in order. */
export function takingTurns(places: number) {
  const lanes = new Map<string, { free: number; waiting: (() => void)[] }>();

  return async <Result>(work: () => Promise<Result>, name = ''): Promise<Result> => {
    const lane = lanes.get(name) ?? { free: places, waiting: [] };
    lanes.set(name, lane);
    if (lane.free-- <= 0) await new Promise<void>((start) => lane.waiting.push(start));
    try {
      return await work();
    } finally {
      if (++lane.free === places) lanes.delete(name);
      lane.waiting.shift()?.();
    }
  };
}
