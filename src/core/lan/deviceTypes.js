// The first match wins, so "Galaxy Tab" is a tablet and "Android TV" is a TV.
const KEYWORDS_BY_TYPE = {
  printer:
    /printer|laserjet|officejet|deskjet|pixma|ecotank|\b(mfc|dcp|epson)\b|^br[nw][0-9a-f ]{12,}$/,
  console: /playstation|xbox|nintendo|steam ?deck|\bps [345]\b/,
  tv: /\b(apple|android|fire|google|smart|webos)?tv\b|lgwebos|bravia|chromecast(?! audio)|\broku\b/,
  speaker:
    /speaker|soundbar|sonos|homepod|audioaccessory|chromecast audio|google home|nest (mini|audio|hub)|\b(echo|bose)\b/,
  camera: /camera|doorbell|hikvision|dahua|reolink|\b(ip|web)?cam\b/,
  watch: /\b(apple)?watch\b/,
  tablet: /tablet|\bipad|kindle|\btab\b/,
  computer:
    /macbook|\bimac|\bmac(mini|pro)?\b|desktop|laptop|notebook|thinkpad|chromebook|galaxy book|raspberry|\bpc\b/,
  phone: /\b(i|smart)?phone\b|android|galaxy|\bpixel\b|oneplus|redmi/,
  nas: /\b(true|ready|free)?nas\b|diskstation|synology|qnap|unraid|my ?cloud/,
  router:
    /router|repeater|extender|access point|fritz box|\b(eero|deco|orbi)\b/,
  smartHome:
    /thermostat|shelly|tasmota|espressif|tuya|roomba|roborock|home ?assistant|\b(hue|plug|bulb|lamp|esp)\b/,
};

export const DEVICE_TYPES = Object.keys(KEYWORDS_BY_TYPE);

/** Returns the type that a model, name or vendor implies, or `null`. */
export function inferDeviceType(text) {
  const words = text?.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  const phrase = words.join(' ');
  return DEVICE_TYPES.find(type => KEYWORDS_BY_TYPE[type].test(phrase)) ?? null;
}
