import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 3000;

const getCoarsePosition = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

// The system's geocoder would send the coordinates to its vendor, so the borders are bundled.
const findCountryCode = ({longitude, latitude}) => {
  // Required on use, because the package indexes its borders when it loads.
  const {iso1A2Code} = require('@rapideditor/country-coder');
  return iso1A2Code([longitude, latitude]);
};

export const country = {
  /** Asks for coarse location. Resolves to an ISO 3166-1 alpha-2 code or null, and never rejects. */
  getCountryCode: async () => {
    try {
      const {granted} = await Location.requestForegroundPermissionsAsync();
      return granted
        ? findCountryCode((await getCoarsePosition()).coords)
        : null;
    } catch {
      return null;
    }
  },
};
