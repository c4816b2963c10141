/** Returns the arithmetic mean of `values`, or `null` if there are none. */
export function getMean(values) {
  if (values.length === 0) {
    return null;
  }
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the median of `values`, or `null` if there are none. */
export function getMedian(values) {
  if (values.length === 0) {
    return null;
  }
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}
