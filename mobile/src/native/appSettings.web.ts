export const openAppSettings = undefined;
