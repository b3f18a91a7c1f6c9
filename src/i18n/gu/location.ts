import type * as en from '../en/location';

export const location: typeof en.location = {};

export const locationErrors: typeof en.locationErrors = {
  coordinatesUnreadable: 'અક્ષાંશ અને રેખાંશ લખો, જેમ કે 21.1243, 70.8242.',
};
