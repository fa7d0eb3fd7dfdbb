export { SampleRoadbook } from './ui/SampleRoadbook';
