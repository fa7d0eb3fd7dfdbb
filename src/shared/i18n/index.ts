export { formatDate, formatDateTime, formatDuration } from './dates';
export { getErrorMessage } from './errorMessage';
export { i18n } from './i18n';
export { UnitsContext, createUnitFormatter, useUnitFormatter, type UnitFormatter } from './units';
