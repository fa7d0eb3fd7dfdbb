export { useCreateRoute } from './model/useCreateRoute';
