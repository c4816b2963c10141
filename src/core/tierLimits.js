export const FREE_LIMITS = {
  wifiEntryCount: 3,
  scanCount: 3,
  dailySpeedTestCount: 5,
  canEditAlias: false,
  canChooseQrColor: false,
};

export const PREMIUM_LIMITS = {
  wifiEntryCount: Infinity,
  scanCount: 50,
  dailySpeedTestCount: Infinity,
  canEditAlias: true,
  canChooseQrColor: true,
};
