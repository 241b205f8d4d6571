// ANSEL (Z39.47) from byte A0 on, with GEDCOM's additions. No decoder in browsers or Node knows it.
const UPPER_HALF = [
  '\ufffdŁØĐÞÆŒʹ·♭®±ƠƯʼ\ufffd',
  'ʻłøđþæœʺı£ð\ufffdơư□■',
  '°ℓ℗©♯¿¡ß€\ufffd\ufffd\ufffd\ufffdeoß',
  '\ufffd'.repeat(16),
  '\u0309\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030c\u030a\ufe20\ufe21\u0315\u030b\u0310',
  '\u0327\u0328\u0323\u0324\u0325\u0333\u0332\u0326\u031c\u032e\ufe22\ufe23\u0338\ufffd\u0313\ufffd',
].join('');

export const isAnselAccent = (byte) => byte >= 0xe0;

/** ANSEL writes accents before their letter and Unicode after it, so each letter steps in front of them. */
export function decodeAnsel(bytes) {
  const units = new Uint16Array(bytes.length);
  let accents = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    const unit = byte < 0x80 ? byte : UPPER_HALF.charCodeAt(Math.max(byte - 0xa0, 0));
    const steps = isAnselAccent(byte) || byte < 0x20 ? 0 : accents;
    if (steps) units.copyWithin(at - steps + 1, at - steps, at);
    units[at - steps] = unit;
    accents = isAnselAccent(byte) ? accents + 1 : 0;
  }
  return new TextDecoder('utf-16le').decode(units);
}
