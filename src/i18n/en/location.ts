export const location = {};

export const locationErrors = {
  coordinatesUnreadable:
    'Type latitude and longitude, such as 21.1243, 70.8242.',
};
