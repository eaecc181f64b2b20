export const country = {getCountryCode: async () => 'MN'};
