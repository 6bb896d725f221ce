export const linking = {
  prefixes: ['tamis://'],
  config: {
    screens: {
      Activation: 'activate',
      ResetPassword: 'reset-password',
    },
  },
};
