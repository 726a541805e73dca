/** What a user flies or maintains, by the API's scope name. */
export const SCOPE_LABELS = {
  airline: 'Airline',
  business: 'Business aviation',
  private: 'Private flying',
  aerial_work: 'Aerial work',
  aeroplane: 'Aeroplanes',
  helicopter: 'Helicopters',
  sailplane: 'Sailplanes',
  balloon: 'Balloons',
  drone: 'Drones',
  light_maintenance: 'Light aircraft maintenance',
  large_maintenance: 'Large aircraft maintenance',
};
