import { once } from 'node:events';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import express from 'express';
import { runAudit } from '@bluehour/server/audit/run-audit';
import { launchChromium } from '../../../dev/chromium';
import { bodyOf } from '../../support/client';
import { startStack } from '../../support/stack';
import { pointCameraAt } from './camera';
import { API_URL, APP_FOLDER, DEV_SERVICES_URL } from './export-app';

export { expect };
export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
export const UPRIGHT_TABLET = { width: 768, height: 1024 };

const OUR_HOSTS = /^(|127\.0\.0\.1|(\w+\.)?localhost)$/;
// The browser's own lines about a refused or cut request, which many tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/** Collects what no journey may cause: a page error, a console warning, a call to an outside host. */
function watchForFaults(context, faults) {
  context.on('weberror', (event) =>
    faults.push(`Page error: ${event.error().stack ?? event.error()}`),
  );
  context.on('request', (request) => {
    if (!OUR_HOSTS.test(new URL(request.url()).hostname))
      faults.push(`Outside request: ${request.url()}`);
  });
  context.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
      faults.push(`Console: ${message.text()}`);
  });
}

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const site = express().use(express.static(APP_FOLDER)).listen(0, '127.0.0.1');
      await once(site, 'listening');
      await provide(`http://127.0.0.1:${site.address().port}`);
      site.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],

  /** The real server on an empty database. Whatever a test does, the books must balance after it. */
  stack: async ({ appUrl }, provide) => {
    const stack = await startStack({ CORS_ORIGINS: appUrl });
    await provide(stack);
    const findings = await runAudit(stack.context);
    await stack.stop();
    expect(findings).toEqual([]);
  },

  /** Puts a QR code with this text, or this picture, in front of the camera. */
  showToCamera: async ({ stack }, provide) => {
    const videoFile = join(stack.environment.MEDIA_DIR, 'camera.y4m');
    await pointCameraAt(videoFile, {
      create: { width: 8, height: 6, channels: 3, background: '#556' },
    });
    await provide(Object.assign((subject) => pointCameraAt(videoFile, subject), { videoFile }));
  },

  /** Opens the app in a browser context of its own, signed in as `person` if one is given. */
  openApp: async ({ appUrl, stack, showToCamera }, provide, testInfo) => {
    const mapping = (name, url) => `MAP ${new URL(name).host} ${new URL(url).host}`;
    const browser = await launchChromium([
      `--host-resolver-rules=${mapping(API_URL, stack.url)},${mapping(DEV_SERVICES_URL, stack.standIns.url)},MAP * ~NOTFOUND,EXCLUDE 127.0.0.1`,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${showToCamera.videoFile}`,
    ]);
    const faults = [];

    await provide(async (person?, { beforeLoad = undefined, ...options } = {}) => {
      const session = person && { token: person.token, profile: await bodyOf(person.get('/me')) };
      const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const context = await browser.newContext({
        viewport: PHONE,
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
        ...options,
      });
      context.setDefaultTimeout(20_000);
      watchForFaults(context, faults);
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto(appUrl);
      return page;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      const pages = browser.contexts().flatMap((context) => context.pages());
      for (const [index, page] of pages.entries())
        await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
    }
    await browser.close();
    expect(faults).toEqual([]);
  },
});
