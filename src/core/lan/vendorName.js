// Registered names that the rules below would not turn into the consumer brand.
const BRANDS = [
  [/^asus/i, 'ASUS'],
  [/^avm\b/i, 'AVM'],
  [/^china mobile/i, 'China Mobile'],
  [/^cisco-linksys/i, 'Linksys'],
  [/^cisco\b/i, 'Cisco'],
  [/^d-link/i, 'D-Link'],
  [/^giga-byte/i, 'Gigabyte'],
  [/^hewlett.packard enterprise/i, 'HPE'],
  [/^hewlett.packard/i, 'HP'],
  [/^(hon hai|cloud network technology|chongqing fugui)/i, 'Foxconn'],
  [/^lcfc/i, 'Lenovo'],
  [/^lg\b/i, 'LG'],
  [/^meta platforms/i, 'Meta'],
  [/^micro-star/i, 'MSI'],
  [/^(new|hangzhou) h3c/i, 'H3C'],
  [/^raspberry pi/i, 'Raspberry Pi'],
  [/^routerboard/i, 'MikroTik'],
  [/^(royal )?philips\b/i, 'Philips'],
  [/^samsung\b/i, 'Samsung'],
  [/^seiko epson/i, 'Epson'],
  [/^sony\b/i, 'Sony'],
  [/^tp-?link/i, 'TP-Link'],
  [/^western digital/i, 'Western Digital'],
  [/^zte\b/i, 'ZTE'],
];

const LEADING_LOCATION =
  /^(the|beijing|chengdu|chongqing|dongguan|fujian|guangdong|guangzhou|hangzhou|hui ?zhou|hunan|jiangsu|nanjing|ningbo|qingdao|shandong|shanghai|shen ?zhen|sichuan|suzhou|tianjin|weifang|wuhan|wuxi|xiamen|zhejiang|zhuhai) /i;
const LEGAL_FORM =
  /^(ab|ag|a\/s|aps|as|bv|co|coltd|company|corp|corporate|corporation|gmbh(&co)?|inc|incorporated|kg|kk|limited|llc|ltd|ltda|nv|oy|plc|private|pte|pty|pvt|sa|sarl|sas|sdn|sl|spa|srl|sro)$/i;
const TRADE_DESCRIPTION =
  /^(automation|broadband|(tele)?communications?|computers?|devices?|digital|electric(al)?|electronics?|elektronik|engineering|enterprises?|equipment|group|holdings?|industr(y|ial|ies)|information|intelligent|international|manufacturing|mobile|mobility|networks?|products|semiconductors?|software|solutions?|systems?|tech|technolog(y|ies))$/i;

const MAX_WORD_COUNT = 3;

function isBoilerplate(word) {
  const bareWord = word.replace(/\./g, '');
  return LEGAL_FORM.test(bareWord) || TRADE_DESCRIPTION.test(bareWord);
}

/** Converts "NETGEAR" to "Netgear". Up to four capitals, as in "QNAP", count as an acronym. */
function convertToTitleCase(name) {
  return name.replace(
    /\b[A-Z]{5,}\b/g,
    word => word[0] + word.slice(1).toLowerCase(),
  );
}

/** Shortens a company name such as "Brother Industries, LTD." to "Brother". */
export function shortenVendorName(companyName) {
  const [, brand] = BRANDS.find(([pattern]) => pattern.test(companyName)) ?? [];
  if (brand) {
    return brand;
  }
  const words = companyName
    .replace(/\([^)]*\)|[,;"]|\.(?=inc|co\b|ltd)/gi, ' ')
    .trim()
    .replace(LEADING_LOCATION, '')
    .trim()
    .split(/\s+/, MAX_WORD_COUNT);
  const endIndex = words.findIndex(
    (word, index) => index > 0 && isBoilerplate(word),
  );
  const name = (endIndex === -1 ? words : words.slice(0, endIndex)).join(' ');
  return convertToTitleCase(name.replace(/( (&|\+|-|and|de|for|of)|\.)$/i, ''));
}
