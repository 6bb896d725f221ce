export const haptics = {
  playSelection: async () => {},
  playSuccess: async () => {},
};
