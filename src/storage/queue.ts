export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order given. A failure is its caller's alone. */
export function queue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
