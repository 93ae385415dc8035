export const FORMAT_VERSION = 1;

const ISO_DATE = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;

const isRecord = value => typeof value === 'object' && value !== null && !Array.isArray(value);
export const isText = value => typeof value === 'string' && value !== '';
export const isBoolean = value => typeof value === 'boolean';
export const isDate = value => isText(value) && ISO_DATE.test(value) && !isNaN(Date.parse(value));
export const oneOf = values => value => values.includes(value);
export const orAbsent = check => value => value === null || value === undefined || check(value);

export function within({min, max, step = 1}) {
  return value => typeof value === 'number' && value >= min && value <= max && value % step === 0;
}

export function listOf(check, {min = 0, max}) {
  return list =>
    Array.isArray(list) && list.length >= min && list.length <= max && list.every(check);
}

// Fields without a check may hold anything.
export function shaped(checks) {
  const fields = Object.keys(checks);
  return value => isRecord(value) && fields.every(field => checks[field](value[field]));
}

// Gives an empty record for anything but a JSON object, and the caller's checks then refuse it.
export function parseRecord(text) {
  try {
    const value = JSON.parse(text);
    return isRecord(value) ? value : {};
  } catch {
    return {};
  }
}
