/** Gives a function that runs tasks one after another. One that fails does not hold up the next. */
export function createQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();

  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
