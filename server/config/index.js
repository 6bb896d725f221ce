import Joi from 'joi';
import { OperatorError } from '../utils/errors.js';

const baseUrl = Joi.string()
  .replace(/\/+$/, '')
  .uri({ scheme: ['http', 'https'] });

const databaseSettings = {
  DATABASE_URL: Joi.string()
    .uri({ scheme: ['postgres', 'postgresql'] })
    .required(),
  DATABASE_POOL_SIZE: Joi.number().integer().min(4).default(10),
};

const serverSettings = {
  ...databaseSettings,
  PUBLIC_URL: baseUrl.required(),
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_FROM: Joi.string().pattern(/@/, 'e-mail address').required(),
  STORAGE_DIRECTORY: Joi.string().required(),
  URL_SIGNING_SECRET: Joi.string().min(32).required(),
  PORT: Joi.number().port().default(3000),
  HOST: Joi.string().hostname().default('0.0.0.0'),
  PUSH_GATEWAY_URL: baseUrl,
  IOS_BUNDLE_ID: Joi.string().default('app.tamis.mobile'),
  IOS_TEAM_ID: Joi.string().pattern(/^[A-Z\d]{10}$/, 'Apple team id'),
  ANDROID_PACKAGE_NAME: Joi.string().default('app.tamis.mobile'),
  ANDROID_CERTIFICATE_SHA256: Joi.string()
    .uppercase()
    .pattern(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'SHA-256 fingerprint'),
  APP_LINK_PREFIX: Joi.string().default('tamis://'),
  APP_STORE_URL: baseUrl,
  PLAY_STORE_URL: baseUrl,
  TRUSTED_PROXY_COUNT: Joi.number().integer().min(0).default(0),
  CORS_ORIGIN: baseUrl,
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
};

function parseSettings(settings, environment) {
  const definedEntries = Object.entries(environment).filter(([, setting]) => setting !== '');
  const { value, error } = Joi.object(settings).validate(Object.fromEntries(definedEntries), {
    abortEarly: false,
    stripUnknown: true,
  });
  if (error) {
    throw new OperatorError(`Invalid settings: ${error.message}`);
  }
  return value;
}

export function loadDatabaseConfig(environment) {
  return parseSettings(databaseSettings, environment);
}

export function loadConfig(environment) {
  return parseSettings(serverSettings, environment);
}
