const RATINGS = [
  {rating: 'multipleUltraHd', minMbps: 50},
  {rating: 'ultraHd', minMbps: 20},
  {rating: 'hd', minMbps: 5},
  {rating: 'browsing', minMbps: 1},
  {rating: 'messaging', minMbps: 0},
];

/** Returns the most demanding everyday use that `mbps` supports. */
export function getSpeedRating(mbps) {
  return RATINGS.find(({minMbps}) => mbps >= minMbps).rating;
}
