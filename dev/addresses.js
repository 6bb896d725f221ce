import { networkInterfaces } from 'node:os';

function findLanAddress() {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** The address at which a phone on the same network reaches this machine. */
export const LAN_ADDRESS = process.env.LAN_ADDRESS || findLanAddress() || 'localhost';

export const API_PORT = process.env.PORT || '3000';
export const METRO_PORT = process.env.METRO_PORT || '8081';
export const PREVIEW_PORT = process.env.PREVIEW_PORT || '8082';

export const LOCAL_API_URL = `http://localhost:${API_PORT}`;
export const LAN_API_URL = `http://${LAN_ADDRESS}:${API_PORT}`;
export const METRO_URL = `http://${LAN_ADDRESS}:${METRO_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
