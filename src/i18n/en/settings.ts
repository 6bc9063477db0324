export const settings = {
  units: 'Units',
  unit: { m: 'Metres', ft: 'Feet' },
};
