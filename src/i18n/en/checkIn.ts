export const checkIn = {};

export const checkInErrors = {};
