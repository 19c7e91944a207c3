// These values are public. Only the development server and the development entry points trust them.

export const DEV_AUTHORITY_PRIVATE_KEY = '1OtaobyxLiJ07S2HUDcl1NLd5twRV+hhqwINNN3tmNg=';

export const DEV_ISSUER_NAME = 'Harbor Emergency Management';
export const DEV_LOGIN = { email: 'duty@harbor.example', password: 'beaconline-dev-login' };
