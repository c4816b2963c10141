/** Resolves whether `promise` was fulfilled, and never rejects. */
export function didResolve(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}
