export const createPickerServices = () => ({});
