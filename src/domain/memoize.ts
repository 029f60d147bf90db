/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>()
  return (argument) => {
    const cachedResult = cache.get(argument)
    if (cachedResult !== undefined) return cachedResult
    const result = compute(argument)
    cache.set(argument, result)
    return result
  }
}
