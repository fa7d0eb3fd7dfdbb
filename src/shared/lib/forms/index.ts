export { createNameSchema, useNameForm } from './nameForm';
