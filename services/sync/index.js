// Android and the browser have no iCloud, so records stay on the device.

export const createDeviceSyncStore = () => null;
