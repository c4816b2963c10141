import {FREE_LIMITS, PREMIUM_LIMITS} from '../../core/tierLimits';

/** Each `id` but the last is also a `reason` for opening the Premium screen. */
export const BENEFITS = [
  {id: 'vault', icon: 'lock', freeLimit: FREE_LIMITS.wifiEntryCount},
  {id: 'speed', icon: 'speed', freeLimit: FREE_LIMITS.dailySpeedTestCount},
  {id: 'alias', icon: 'edit'},
  {
    id: 'history',
    icon: 'history',
    freeLimit: FREE_LIMITS.scanCount,
    premiumLimit: PREMIUM_LIMITS.scanCount,
  },
  {id: 'colors', icon: 'palette'},
  {id: 'future', icon: 'auto-awesome'},
];

export function findBenefit(id) {
  return BENEFITS.find(benefit => benefit.id === id);
}
