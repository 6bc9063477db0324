export const boats = {};
