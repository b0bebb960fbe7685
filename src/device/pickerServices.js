import { DayPicker } from './DayPicker';

export const pickerServices = { DayPicker };
