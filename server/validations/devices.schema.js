import Joi from 'joi';

const MAX_DEVICE_TOKEN_LENGTH = 1024;

export const registerDeviceBody = Joi.object({
  token: Joi.string()
    .max(MAX_DEVICE_TOKEN_LENGTH)
    .pattern(/^[!-~]+$/, 'printable ASCII')
    .required(),
  platform: Joi.string().valid('ios', 'android').required(),
});
