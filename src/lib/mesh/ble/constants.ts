export const MESH_SERVICE_UUID = '666c9393-95bc-4560-94cd-636980a8b323';
export const MESH_CHARACTERISTIC_UUID = 'd527bd56-0ed6-4007-82a2-e148beafead5';

/** The Bluetooth SIG reserves 0xFFFF for use without an assigned company id. */
export const MANUFACTURER_ID = 0xffff;

export const REQUESTED_MTU = 247;
