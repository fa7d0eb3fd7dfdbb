export { ConversionPage } from './ui/ConversionPage';
