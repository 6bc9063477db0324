export const rode = {};
