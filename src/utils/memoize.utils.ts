/** Caches `compute`'s result for as long as its argument is referenced elsewhere. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input) => {
    if (!outputs.has(input)) {
      outputs.set(input, compute(input));
    }
    return outputs.get(input)!;
  };
}
