export { recordingIntervalSetting, soundsSetting, themeSetting } from './deviceSettings';
export { readSetting, useSetting, type Setting } from './useSetting';
