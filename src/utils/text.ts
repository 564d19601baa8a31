const THAI_ZERO_CODE = 0x0e50;
const NAME_PREFIX = /^(เด็กชาย|เด็กหญิง|ด\.ช\.|ด\.ญ\.|นางสาว|น\.ส\.|นาย|นาง)\s*(?=[ก-ฮเ-ไA-Za-z])/;
// The server's `ANONYMOUS_NAMES`.
const DELETED_ACCOUNT_NAMES = ['Deleted account', 'บัญชีที่ถูกลบ'];
const LEADING_VOWEL = /^[เ-ไ]/;
const DECIMAL_NUMBER = /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d+)?$/;

export const replaceThaiDigits = (text: string) =>
  text.replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO_CODE));

/** Reads Arabic or Thai digits. Returns NaN for blank text and anything that is not a number. */
export const parseTypedNumber = (text: string) => {
  const digits = replaceThaiDigits(text).trim();
  return digits && DECIMAL_NUMBER.test(digits) ? Number(digits.replace(/,/g, '')) : NaN;
};

export const isDeletedAccount = (displayName: string) =>
  DELETED_ACCOUNT_NAMES.includes(displayName);

export const getGivenName = (displayName: string) => {
  if (isDeletedAccount(displayName)) return displayName;
  return displayName.replace(NAME_PREFIX, '').split(' ')[0] ?? displayName;
};

export const getInitial = (displayName: string) =>
  [...getGivenName(displayName).replace(LEADING_VOWEL, '')][0]?.toUpperCase() ?? '';

/** Joins the parts of a secondary line with a middle dot, and skips the absent ones. */
export const joinDetails = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
