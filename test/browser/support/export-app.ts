import { fileURLToPath } from 'node:url';
import { findChromium } from '../../../dev/chromium';
import { exportApp } from '../../../dev/export-app';

// Each worker's browser maps these names to that worker's own servers, so one export serves all.
export const API_URL = 'http://api.localhost';
export const DEV_SERVICES_URL = 'http://services.localhost';
export const APP_FOLDER = fileURLToPath(new URL('../../../dev/phone/dist', import.meta.url));

export default async function prepare() {
  findChromium();
  if (process.env.REUSE_EXPORT) return;
  await exportApp({
    project: 'dev/phone',
    platforms: ['web'],
    folder: APP_FOLDER,
    settings: { API_URL, DEV_SERVICES_URL },
  });
}
