export const pickerServices = {};
