export { useEraseSession } from './model/useEraseSession';
