export { useRecordActions } from './model/useRecordActions';
export { RecordDialog, type RecordActions } from './ui/RecordDialog';
